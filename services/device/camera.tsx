import { Camera as CameraPermissions, CameraView } from "expo-camera"
import { useImperativeHandle, useRef, type ComponentType, type ReactElement, type Ref } from "react"
import { StyleSheet } from "react-native"

export interface ViewfinderHandle {
  /** Returns the URI of the picture, in the cache directory. Call it only after `onReady`. */
  takePicture(): Promise<string>
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>
  facing: "back" | "front"
  isFlashOn: boolean
  onReady(): void
  onError(): void
}

export interface Camera {
  /** Prompts if the system still allows it, and returns whether access is granted. */
  requestPermission(): Promise<boolean>
  /** The live preview. It fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>
}

function Viewfinder({ ref, facing, isFlashOn, onReady, onError }: ViewfinderProps): ReactElement {
  const viewRef = useRef<CameraView>(null)

  useImperativeHandle(ref, () => ({
    async takePicture() {
      if (!viewRef.current) throw new Error("takePicture was called on an unmounted CameraView")
      return (await viewRef.current.takePictureAsync()).uri
    },
  }))

  return (
    <CameraView
      ref={viewRef}
      style={StyleSheet.absoluteFill}
      facing={facing}
      flash={isFlashOn ? "on" : "off"}
      onCameraReady={onReady}
      onMountError={onError}
    />
  )
}

export const expoCamera: Camera = {
  requestPermission: async () => (await CameraPermissions.requestCameraPermissionsAsync()).granted,
  Viewfinder,
}

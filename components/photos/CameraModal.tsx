import { type ReactElement, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { Modal, StyleSheet, View } from "react-native"
import { SafeAreaProvider } from "react-native-safe-area-context"

import { IconButton } from "@/components/IconButton"
import { Screen } from "@/components/Screen"
import { StackHeader } from "@/components/StackHeader"
import { Touchable } from "@/components/Touchable"
import { useDevice } from "@/hooks/useDevice"
import type { ViewfinderHandle } from "@/services/device/camera"
import { darkColors } from "@/theme/colors"
import { radius, spacing } from "@/theme/metrics"
import { ThemeProvider } from "@/theme/ThemeProvider"

interface CameraModalProps {
  /** Receives null when the user closes the camera. */
  onFinish(pictureUri: string | null): void
  onError(): void
}

/** The full-screen camera, open while it is mounted. */
export function CameraModal({ onFinish, onError }: CameraModalProps): ReactElement {
  const { t } = useTranslation()
  const { camera, haptics } = useDevice()
  const viewfinderRef = useRef<ViewfinderHandle>(null)
  const [isReady, setIsReady] = useState(false)
  const [isCapturing, setIsCapturing] = useState(false)
  const [isFlashOn, setIsFlashOn] = useState(false)
  const [facing, setFacing] = useState<"back" | "front">("back")
  const closeCamera = (): void => onFinish(null)

  function takePicture(): void {
    setIsCapturing(true)
    haptics.play("selection")
    viewfinderRef.current?.takePicture().then(onFinish, onError)
  }

  const controls = (
    <View style={styles.controls}>
      <IconButton
        variant="circle"
        size={52}
        icon={isFlashOn ? "flash" : "flash-off-outline"}
        label={t(isFlashOn ? "photos.camera.flashOff" : "photos.camera.flashOn")}
        onPress={() => setIsFlashOn(!isFlashOn)}
      />
      <Touchable
        label={t("photos.camera.shutter")}
        isDisabled={!isReady || isCapturing}
        onPress={takePicture}
        style={styles.shutterRing}
      >
        <View style={styles.shutter} />
      </Touchable>
      <IconButton
        variant="circle"
        size={52}
        icon="camera-reverse-outline"
        label={t("photos.camera.flip")}
        onPress={() => setFacing(facing === "back" ? "front" : "back")}
      />
    </View>
  )

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t("photos.camera.title")}
      onRequestClose={closeCamera}
    >
      <SafeAreaProvider>
        <ThemeProvider scheme="dark">
          <Screen
            layout="fixed"
            header={
              <StackHeader title={t("photos.camera.title")} exit="close" onExit={closeCamera} />
            }
            footer={controls}
          >
            <View style={styles.frame}>
              <View style={styles.viewfinder}>
                <camera.Viewfinder
                  ref={viewfinderRef}
                  facing={facing}
                  isFlashOn={isFlashOn}
                  onReady={() => setIsReady(true)}
                  onError={onError}
                />
              </View>
            </View>
          </Screen>
        </ThemeProvider>
      </SafeAreaProvider>
    </Modal>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: "center" },
  // The sensor's shape, so that the picture has what the preview showed.
  viewfinder: { width: "100%", maxHeight: "100%", aspectRatio: 3 / 4, overflow: "hidden" },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-evenly",
    paddingVertical: spacing.sm,
  },
  shutterRing: {
    padding: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: darkColors.text,
  },
  shutter: { width: 62, height: 62, borderRadius: radius.pill, backgroundColor: darkColors.text },
})

import { useEffect, useImperativeHandle, type ReactElement } from "react"
import { Image, StyleSheet } from "react-native"

import type { Camera, ViewfinderProps } from "@/services/device/camera"

import { SAMPLE_PHOTO_URI } from "./samplePhoto"

export interface FakeCamera extends Camera {
  isPermissionGranted: boolean
  /** What the viewfinder shows and the shutter returns. */
  pictureUri: string
}

export function createFakeCamera(): FakeCamera {
  function Viewfinder({ ref, onReady }: ViewfinderProps): ReactElement {
    useImperativeHandle(ref, () => ({ takePicture: async () => camera.pictureUri }))
    useEffect(onReady, [onReady])
    return <Image aria-hidden source={{ uri: camera.pictureUri }} style={StyleSheet.absoluteFill} />
  }

  const camera: FakeCamera = {
    isPermissionGranted: true,
    pictureUri: SAMPLE_PHOTO_URI,
    requestPermission: async () => camera.isPermissionGranted,
    Viewfinder,
  }
  return camera
}

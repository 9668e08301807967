import { render } from "@testing-library/react-native"
import { Camera, CameraView } from "expo-camera"
import { ImageManipulator } from "expo-image-manipulator"
import { launchImageLibraryAsync } from "expo-image-picker"
import { createRef } from "react"

import { expoCamera, type ViewfinderHandle } from "./camera"
import { expoImageEditor } from "./imageEditor"
import { expoPhotoLibrary } from "./photoLibrary"

jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }))
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}))

describe("expoCamera", () => {
  test("reports a denied permission", async () => {
    jest
      .spyOn(Camera, "requestCameraPermissionsAsync")
      .mockResolvedValue({ granted: false } as never)
    expect(await expoCamera.requestPermission()).toBe(false)
  })

  test("returns the URI of the picture", async () => {
    const picture = { uri: "file:///cache/1.jpg", width: 4, height: 3, format: "jpg" } as const
    jest.spyOn(CameraView.prototype, "takePictureAsync").mockResolvedValue(picture)
    const ref = createRef<ViewfinderHandle>()
    await render(
      <expoCamera.Viewfinder
        ref={ref}
        facing="back"
        isFlashOn
        onReady={jest.fn()}
        onError={jest.fn()}
      />,
    )
    expect(await ref.current?.takePicture()).toBe(picture.uri)
  })
})

describe("expoPhotoLibrary", () => {
  test("returns no images when the picker is cancelled", async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null })
    expect(await expoPhotoLibrary.pickImages(4)).toEqual([])
  })

  test("applies maxCount when the picker ignores it", async () => {
    const assets = ["a", "b", "c"].map((uri) => ({ uri, width: 4, height: 3 }))
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets })
    expect(await expoPhotoLibrary.pickImages(2)).toEqual(["a", "b"])
  })
})

describe("expoImageEditor", () => {
  function mockManipulator() {
    const image = { saveAsync: jest.fn(), release: jest.fn() }
    const context = {
      rotate: jest.fn().mockReturnThis(),
      crop: jest.fn().mockReturnThis(),
      renderAsync: async () => image,
      release: jest.fn(),
    }
    jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never)
    return { image, context }
  }

  test("downsamples while decoding", async () => {
    mockManipulator()
    await expoImageEditor.resize("a.heic", 1600)
    expect(ImageManipulator.manipulate).toHaveBeenCalledWith("a.heic", {
      maxWidth: 1600,
      maxHeight: 1600,
    })
  })

  test("rotates by a positive angle, which is clockwise", async () => {
    const { context } = mockManipulator()
    await expoImageEditor.rotateClockwise("a.jpg")
    expect(context.rotate).toHaveBeenCalledWith(90)
  })

  test("releases the bitmap when saving fails", async () => {
    const { image } = mockManipulator()
    image.saveAsync.mockRejectedValue(new Error("ENOSPC"))
    const rectangle = { originX: 0, originY: 0, width: 1, height: 1 }
    await expect(expoImageEditor.crop("a.jpg", rectangle)).rejects.toThrow("ENOSPC")
    expect(image.release).toHaveBeenCalled()
  })
})

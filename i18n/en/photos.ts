export const photos = {
  add: "Add photo",
  adding: "Adding…",
  remove: "Remove photo {{number}}",
  take: "Take a photo",
  choose: "Choose from library",
  limit: "That’s the limit of {{count}} photos.",
  position: "{{number}} of {{total}}",
  photo: "Photo {{number}} of {{total}}",
  previous: "Previous photo",
  next: "Next photo",
  unavailable:
    "This photo isn’t on this phone yet. It appears once it has synced and you’re online.",
  camera: {
    title: "Camera",
    shutter: "Take the photo",
    flashOn: "Turn flash on",
    flashOff: "Turn flash off",
    flip: "Switch camera",
  },
  problems: {
    cameraDenied:
      "Okawari isn’t allowed to use the camera. Allow it in Settings, or choose a photo from your library.",
    libraryDenied:
      "Your photos didn’t open. Check in Settings that Okawari is allowed to use them.",
    cameraFailed: "The camera didn’t take a photo. Try again, or choose one from your library.",
    unreadable: "A file you chose isn’t a picture we can read, so it wasn’t added.",
    storageFull: "The photo couldn’t be saved. Free up some space on your phone and try again.",
  },
}

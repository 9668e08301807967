import { Dimensions } from "react-native"

let currentFontScale = 1

// Registered before any component's listener, so every component sees the changed value.
Dimensions.addEventListener("change", () => {
  Object.assign(Dimensions.get("window"), { fontScale: currentFontScale })
})

/** Makes layouts react as they do to the system's text size, which a browser always reports as 1. */
export function setFontScale(fontScale: number): void {
  currentFontScale = fontScale
  window.visualViewport?.dispatchEvent(new Event("resize"))
}

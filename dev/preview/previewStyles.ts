const PHONE_LIKE_CSS = `
  /* Text fields grow with their content and have no browser outline. */
  textarea { field-sizing: content; resize: none }
  input, textarea { outline: none }
  /* react-native-web ignores thumbColor while a switch is on. */
  div:has(> input[role="switch"]) > div:nth-child(2) { background-color: #fff !important }
  /* The action sheet ignores presses until just after its slide. This overlay makes Playwright wait. */
  [aria-modal] [style*="translateY"][style*="opacity"]::after {
    content: ""; position: absolute; inset: 0; visibility: hidden; transition: visibility 0s 250ms
  }
  [aria-modal] [style*="translateY"][style*="opacity: 0"]::after { visibility: visible; transition: none }
`

/** Makes the browser's controls look and behave like a phone's. */
export function addPreviewStyles(): void {
  document.head.append(
    Object.assign(document.createElement("style"), { textContent: PHONE_LIKE_CSS }),
  )
}

const PHONE_LIKE_CSS = `
  /* Text fields grow with their content and have no browser outline. */
  textarea { field-sizing: content; resize: none }
  input, textarea { outline: none }
  /* react-native-web ignores thumbColor while a switch is on. */
  div:has(> input[role="switch"]) > div:nth-child(2) { background-color: #fff !important }
`

/** Makes the browser's controls look and behave like a phone's. */
export function addPreviewStyles(): void {
  document.head.append(
    Object.assign(document.createElement("style"), { textContent: PHONE_LIKE_CSS }),
  )
}

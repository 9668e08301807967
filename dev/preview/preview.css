/* Makes the browser's text fields behave like a phone's. */
textarea {
  field-sizing: content;
}

input,
textarea {
  outline: none;
}

/* react-native-web ignores thumbColor while a switch is on. */
div:has(> input[role="switch"]) > div:nth-child(2) {
  background-color: #fff !important;
}

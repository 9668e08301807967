import { fireEvent, screen } from "@testing-library/react-native"

type Name = string | RegExp

/** Waits until the control is enabled, since a press before that does nothing. */
export async function pressControl(role: "button" | "checkbox" | "radio" | "tab", name: Name) {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }))
}

export function pressButton(name: Name) {
  return pressControl("button", name)
}

export async function fillField(label: Name, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text)
}

// By label, because the Android preset gives a Switch no role.
export async function setSwitch(name: Name, value: boolean) {
  await fireEvent(await screen.findByLabelText(name), "valueChange", value)
}

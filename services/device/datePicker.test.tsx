import DateTimePicker from "@react-native-community/datetimepicker"
import { render } from "@testing-library/react-native"
import { Platform } from "react-native"

import { NativeDatePicker } from "./datePicker"

jest.mock("@react-native-community/datetimepicker", () => jest.fn(() => null))

function createPicker(props) {
  return (
    <NativeDatePicker
      value="2027-03-10"
      locale="en"
      accentColor="#000"
      onChange={() => {}}
      onClose={() => {}}
      {...props}
    />
  )
}

function getNativeProps() {
  return DateTimePicker.mock.lastCall[0]
}

test("the picker opens on the day in local time", async () => {
  await render(createPicker())

  expect(getNativeProps().value).toEqual(new Date(2027, 2, 10))
})

test.each([0, 23])("a selection at %d o'clock gives the local day", async (hour) => {
  const onChange = jest.fn()
  await render(createPicker({ onChange }))

  getNativeProps().onValueChange({}, new Date(2027, 2, 12, hour, 30))

  expect(onChange).toHaveBeenCalledWith("2027-03-12")
})

test("a selection closes Android's dialog and leaves iOS's calendar open", async () => {
  const onClose = jest.fn()
  await render(createPicker({ onClose }))

  getNativeProps().onValueChange({}, new Date(2027, 2, 12))

  expect(onClose).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0)
})

test("new callbacks do not reach the native picker, which would reopen its dialog", async () => {
  const { rerender } = await render(createPicker())
  const { onValueChange, onDismiss } = getNativeProps()

  await rerender(createPicker())

  expect(getNativeProps()).toMatchObject({ onValueChange, onDismiss })
})

import { useImperativeHandle, useState } from "react"
import { Modal, Pressable, Text } from "react-native"

/** Replaces iOS's native action sheet, and Android's, which ignores presses while it animates. */
export function FakeActionSheet({ ref, children }) {
  const [sheet, setSheet] = useState(null)
  useImperativeHandle(ref, () => ({
    showActionSheetWithOptions: (options, onSelect) => setSheet({ ...options, onSelect }),
  }))

  function selectOption(index) {
    setSheet(null)
    sheet.onSelect(index)
  }

  return (
    <>
      {children}
      {sheet && (
        <Modal>
          <Text>{sheet.title}</Text>
          <Text>{sheet.message}</Text>
          {sheet.options.map((label, index) => (
            <Pressable key={index} role="button" onPress={() => selectOption(index)}>
              <Text>{label}</Text>
            </Pressable>
          ))}
        </Modal>
      )}
    </>
  )
}

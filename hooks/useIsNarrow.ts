import { useWindowDimensions } from "react-native"

const MIN_WIDE_WIDTH = 340

/** Whether a row lacks room for two columns of text, on a small screen or with large text. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < MIN_WIDE_WIDTH
}

import type { ImageStyle, TextStyle, ViewStyle } from "react-native"

import { type Theme, useTheme } from "./ThemeProvider"

/** Returns a hook that gives the styles of `buildStyles` for the current theme, built once each. */
export function createStyles<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (theme: Theme) => Styles): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>()

  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? buildStyles(theme)
    stylesByTheme.set(theme, styles)
    return styles
  }

  return function useStyles() {
    return getStyles(useTheme())
  }
}

import "@shopify/flash-list/jestSetup"
import "react-native-gesture-handler/jestSetup"

import { configure } from "@testing-library/react-native"

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"))
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
)
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
)

// jest-expo's iOS preset has no native action sheet, so both presets use the one drawn in JavaScript.
jest.mock("@expo/react-native-action-sheet/lib/commonjs/ActionSheet", () =>
  jest.requireActual("@expo/react-native-action-sheet/lib/commonjs/ActionSheet/CustomActionSheet"),
)

configure({ asyncUtilTimeout: 15_000 })

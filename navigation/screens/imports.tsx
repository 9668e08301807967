import { PhotoImportScreen } from "@/screens/imports/PhotoImportScreen"
import { TextImportScreen } from "@/screens/imports/TextImportScreen"
import { VoiceImportScreen } from "@/screens/imports/VoiceImportScreen"

import { Stack, TASK_SCREEN_OPTIONS } from "../navigators"

export const importScreens = (
  <Stack.Group screenOptions={TASK_SCREEN_OPTIONS}>
    <Stack.Screen name="PhotoImport" component={PhotoImportScreen} />
    <Stack.Screen name="VoiceImport" component={VoiceImportScreen} />
    <Stack.Screen name="TextImport" component={TextImportScreen} />
  </Stack.Group>
)

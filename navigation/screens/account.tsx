import { DeleteAccountScreen } from "@/screens/account/DeleteAccountScreen"
import { SettingsScreen } from "@/screens/account/SettingsScreen"
import { SignInScreen } from "@/screens/account/SignInScreen"

import { Stack, TASK_SCREEN_OPTIONS } from "../navigators"

export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="SignIn" component={SignInScreen} options={TASK_SCREEN_OPTIONS} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </Stack.Group>
)

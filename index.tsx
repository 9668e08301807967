import { registerRootComponent } from "expo"
import Constants from "expo-constants"
import { preventAutoHideAsync } from "expo-splash-screen"
import type { ReactElement } from "react"

import { AppRoot } from "./AppRoot"
import { resolveApiUrl } from "./services/api/resolveApiUrl"
import { createServices } from "./services/createServices"
import { createExpoDevice } from "./services/device/expoDevice"

void preventAutoHideAsync()

const services = createServices({
  device: createExpoDevice(),
  apiUrl: resolveApiUrl({
    configuredUrl: process.env.EXPO_PUBLIC_API_URL,
    metroHost: Constants.expoConfig?.hostUri,
    isDevelopment: __DEV__,
  }),
})

function App(): ReactElement {
  return <AppRoot services={services} />
}

registerRootComponent(App)

import { ActionSheetProvider } from "@expo/react-native-action-sheet"
import type { ReactElement } from "react"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardProvider } from "react-native-keyboard-controller"
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context"

import { CrashBoundary, CrashMessage } from "@/components/CrashBoundary"
import { useAppliedPreferences } from "@/hooks/useAppliedPreferences"
import { ServicesProvider } from "@/hooks/useServices"
import { useStartup } from "@/hooks/useStartup"
import { useToastTimeout } from "@/hooks/useToastTimeout"
import { RootNavigator } from "@/navigation/RootNavigator"
import type { Services } from "@/services/createServices"
import { ThemeProvider } from "@/theme/ThemeProvider"

/** The whole app. An entry point supplies `services`, built on its own device adapters. */
export function AppRoot({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesProvider services={services}>
            <AppContent />
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

function AppContent(): ReactElement {
  const { status, retry } = useStartup()
  const scheme = useAppliedPreferences()
  useToastTimeout()

  return (
    <ThemeProvider scheme={scheme}>
      <ActionSheetProvider>
        <CrashBoundary>
          {status === "ready" && <RootNavigator />}
          {status === "failed" && <CrashMessage onRestart={retry} />}
        </CrashBoundary>
      </ActionSheetProvider>
    </ThemeProvider>
  )
}

import Ionicons from "@expo/vector-icons/Ionicons"
import { useFonts } from "expo-font"
import { hide as hideSplashScreen } from "expo-splash-screen"
import { useEffect, useState } from "react"

import { FONT_ASSETS } from "@/theme/typography"

import { useServices } from "./useServices"

type StartupStatus = "loading" | "ready" | "failed"

/** Loads the fonts and the journal behind the splash screen. Neither needs the network. */
export function useStartup(): { status: StartupStatus; retry(): void } {
  const services = useServices()
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font })
  const [journalStatus, setJournalStatus] = useState<StartupStatus>("loading")
  const [attemptCount, setAttemptCount] = useState(1)

  useEffect(() => {
    services.start().then(
      () => setJournalStatus("ready"),
      (error: unknown) => {
        console.warn(`Start attempt ${attemptCount} failed`, error)
        setJournalStatus("failed")
      },
    )
    return () => services.stop()
  }, [services, attemptCount])

  const status = areFontsLoaded || fontError ? journalStatus : "loading"
  useEffect(() => {
    if (status !== "loading") hideSplashScreen()
  }, [status])

  return { status, retry: () => setAttemptCount(attemptCount + 1) }
}

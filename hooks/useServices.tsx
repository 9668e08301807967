import { QueryClientProvider } from "@tanstack/react-query"
import { createContext, useContext, useEffect, type ReactElement, type ReactNode } from "react"
import { AppState } from "react-native"

import type { Services } from "@/services/createServices"

const ServicesContext = createContext<Services | null>(null)

interface ServicesProviderProps {
  /** Already started. */
  services: Services
  children: ReactNode
}

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactElement {
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") services.refresh()
    })
    return () => subscription.remove()
  }, [services])

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  )
}

export function useServices(): Services {
  const services = useContext(ServicesContext)
  if (!services) throw new Error("useServices was called outside ServicesProvider")
  return services
}

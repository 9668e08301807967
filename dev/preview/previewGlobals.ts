import type { FakeDevice } from "@/dev/fakes/createFakeDevice"
import type { navigationRef } from "@/navigation/navigationRef"
import type { Services } from "@/services/createServices"

declare global {
  interface Window {
    /** Set by Playwright before the page loads. */
    okawariApiUrl?: string
    /** Lets Playwright seed records, navigate and script the fakes. */
    okawari: {
      services: Services
      device: FakeDevice
      navigation: typeof navigationRef
      setFontScale(fontScale: number): void
    }
  }
}

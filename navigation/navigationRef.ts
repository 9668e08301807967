import { createNavigationContainerRef } from "@react-navigation/native"

import type { RootRoutes } from "./routes"

export const navigationRef = createNavigationContainerRef<RootRoutes>()

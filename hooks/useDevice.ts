import type { Device } from "@/services/device/device"

import { useServices } from "./useServices"

export function useDevice(): Device {
  return useServices().device
}

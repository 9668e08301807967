import { useQuery } from "@tanstack/react-query"

import { useServices } from "@/hooks/useServices"
import { getData } from "@/services/api/createApi"
import type { components } from "@/services/api/generated/schema"

export function useSupportLinks(): components["schemas"]["SupportLinks"] | undefined {
  const { api } = useServices()
  return useQuery({
    queryKey: ["supportLinks"],
    queryFn: ({ signal }) => getData(api.GET("/support-links", { signal })),
  }).data
}

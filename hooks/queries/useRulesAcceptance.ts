import { useMutation, useQuery } from "@tanstack/react-query"

import { useAccount } from "@/hooks/useAccount"
import { useServices } from "@/hooks/useServices"
import { getData } from "@/services/api/createApi"

const RULES_ACCEPTANCE_KEY = ["rulesAcceptance"]

export function useRulesAcceptance(): { isAccepted: boolean; acceptRules: () => void } {
  const { api, queryClient } = useServices()
  const { data: isAccepted = false } = useQuery({
    queryKey: RULES_ACCEPTANCE_KEY,
    queryFn: async ({ signal }) =>
      (await getData(api.GET("/account", { signal }))).rulesAcceptedAt !== null,
    // An acceptance is never withdrawn, so there is nothing more to fetch after one.
    enabled: useAccount() !== null && ((query) => query.state.data !== true),
  })
  // Saving a recipe must not wait for the network, so the acceptance counts at once.
  const { mutate } = useMutation({
    mutationFn: () => api.PUT("/community/rules-acceptance"),
    onMutate: async () => {
      await queryClient.cancelQueries({ queryKey: RULES_ACCEPTANCE_KEY })
      queryClient.setQueryData(RULES_ACCEPTANCE_KEY, true)
    },
    // The server has no record of it, so the next publication asks again.
    onError: () => queryClient.setQueryData(RULES_ACCEPTANCE_KEY, false),
  })
  return { isAccepted, acceptRules: () => mutate() }
}

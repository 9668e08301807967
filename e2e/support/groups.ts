import type { Phone } from "./Phone"

/** Makes the phone fetch its groups and records, without waiting for the socket's event. */
async function refreshGroups(phone: Phone): Promise<void> {
  await phone.page.evaluate(async () => {
    const { queryClient, sync } = window.okawari.services
    await Promise.all([queryClient.invalidateQueries({ queryKey: ["groups"] }), sync.run()])
  })
}

/** Creates a group without the screens and returns its id. Every phone must be signed in. */
export async function createGroup(
  owner: Phone,
  members: Phone[] = [],
  name = "Family",
): Promise<string> {
  const { id, inviteCode } = await owner.page.evaluate(
    async (body) => (await window.okawari.services.api.POST("/groups", { body })).data!,
    { name },
  )
  for (const member of members) {
    await member.page.evaluate(
      async (body) => void (await window.okawari.services.api.POST("/invites/accept", { body })),
      { code: inviteCode },
    )
  }
  await Promise.all([owner, ...members].map(refreshGroups))
  return id
}

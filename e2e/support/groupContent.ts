import type { Phone } from "./Phone"

export async function requestDish(phone: Phone, groupId: string, dishName: string): Promise<void> {
  await phone.page.evaluate(
    async (options) =>
      void (await window.okawari.services.api.POST("/groups/{group_id}/requests", options)),
    { params: { path: { group_id: groupId } }, body: { dishName } },
  )
}

export async function sendMessage(phone: Phone, groupId: string, text: string): Promise<void> {
  await waitForSocket(phone)
  await phone.page.evaluate(
    (message) => {
      const { device, realtime } = window.okawari.services
      return realtime.emit("chat:send", { ...message, idempotencyKey: device.ids.createUuid() })
    },
    { groupId, text },
  )
}

export async function waitForSocket(phone: Phone): Promise<void> {
  await phone.page.waitForFunction(
    () => window.okawari.services.realtime.store.getState().isConnected,
  )
}

export async function getInviteCode(phone: Phone): Promise<string> {
  const groups = await phone.page.evaluate(
    async () => (await window.okawari.services.api.GET("/groups")).data!,
  )
  return groups[0]!.inviteCode
}

export async function openLink(phone: Phone, url: string): Promise<void> {
  await phone.page.evaluate((link) => window.okawari.device.links.open(link), url)
}

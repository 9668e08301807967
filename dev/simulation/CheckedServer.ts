import assert from "node:assert/strict"
import { randomUUID } from "node:crypto"

import { createDevSession } from "@/dev/headless/createDevSession"
import { requestJson, sendHttpRequest, toResponse } from "@/dev/headless/sendHttpRequest"
import type { JsonObject } from "@/domain/json"
import type { Session } from "@/services/account/AccountService"
import type { PushedChange, PushResult } from "@/services/sync/protocol"

import { ReferenceModel } from "./ReferenceModel"
import type { Exchange } from "./SimulatedDevice"
import { listWrites } from "./WriteLedger"

/** Text that the simulation writes once, so that applying it twice is a repeated write. */
export const UNIQUE_TEXT_PREFIX = "edit-"

interface PullEntry {
  recordId: string
  record: JsonObject | null
}

interface ResponseBody {
  results?: PushResult[]
  entries?: PullEntry[]
}

/** The real server. Each request also goes to the reference model, and the two must agree. */
export class CheckedServer {
  readonly model = new ReferenceModel()
  /** One session per user, for the group routes. No device holds it. */
  readonly users: Session[] = []
  private readonly userIdsByToken = new Map<string, string>()
  private readonly appliedUniqueWrites = new Set<string>()

  constructor(private readonly apiUrl: string) {}

  async createUser(): Promise<void> {
    this.users.push(await this.createSession(`simulation.${randomUUID()}@example.com`))
  }

  async createSession(email: string): Promise<Session> {
    const session = await createDevSession(this.apiUrl, email, "Cook")
    this.userIdsByToken.set(session.token, session.account.id)
    return session
  }

  async revokeSession(token: string): Promise<void> {
    await this.sendWithToken("POST", "/auth/sign-out", token)
  }

  async createGroup(userId: string): Promise<void> {
    const group = await this.requestAs<{ id: string }>(userId, "POST", "/groups", { name: "Home" })
    this.model.addMember(group.id, userId)
  }

  async joinGroup(groupId: string, userId: string): Promise<void> {
    const [ownerId] = this.model.groups.get(groupId)!
    const groups = await this.requestAs<JsonObject[]>(ownerId!, "GET", "/groups")
    const code = groups.find(({ id }) => id === groupId)?.inviteCode
    await this.requestAs(userId, "POST", "/invites/accept", { code })
    this.model.addMember(groupId, userId)
  }

  /** `actorId` is the member, who leaves, or the group's owner. */
  async removeMember(groupId: string, userId: string, actorId: string): Promise<void> {
    await this.requestAs(actorId, "DELETE", `/groups/${groupId}/members/${userId}`)
    this.model.removeMember(groupId, userId)
  }

  async hasMedia(url: string, token: string): Promise<boolean> {
    return (await this.sendWithToken("GET", `${url}?size=thumbnail`, token)) === 200
  }

  async handleRequest({ request, ledger }: Exchange): Promise<Response> {
    const response = await sendHttpRequest(request)
    assert.ok(response.status < 500, `${request.url} answered ${response.status}`)
    if (!request.url.includes("/sync/") || response.status === 401) return toResponse(response)
    assert.equal(response.status, 200, `${request.url} answered ${response.body.toString()}`)

    const userId = this.userIdsByToken.get(request.headers.authorization!.split(" ")[1]!)!
    const { changes = [] } = JSON.parse(request.body.toString()) as { changes?: PushedChange[] }
    const body = JSON.parse(response.body.toString()) as ResponseBody
    const { results = [], entries = [] } = body
    changes.forEach((change, index) => {
      const isRepeat = this.model.hasOutcome(change.changeId)
      const isApplied = this.model.push(userId, change)
      const expectedStatus = isApplied ? "applied" : "rejected"
      assert.equal(
        results[index]?.status,
        expectedStatus,
        `Wrong outcome: ${JSON.stringify(change)}`,
      )
      if (!isApplied || isRepeat) return
      this.assertNotRepeated(change)
      ledger.addAppliedChange(change)
    })
    for (const item of [...results, ...entries]) {
      if ("record" in item && item.record) this.assertReadable(userId, item.record)
    }
    this.sortEntries(entries)
    return Response.json(body)
  }

  /** The order within a page depends on random ids, and would keep a seed from repeating. */
  private sortEntries(entries: PullEntry[]): void {
    const recordIds = [...this.model.records.keys()]
    entries.sort(
      (first, second) =>
        recordIds.indexOf(first.recordId) - recordIds.indexOf(second.recordId) ||
        String(first.record?.steps).localeCompare(String(second.record?.steps)),
    )
  }

  private assertNotRepeated({ recordId, changedFields, baseFields }: PushedChange): void {
    for (const [target, value] of listWrites(recordId, changedFields, baseFields)) {
      const write = `${target} ${value}`
      // Two devices may well remove the same item.
      if (!write.includes(UNIQUE_TEXT_PREFIX) || value === "false") continue
      assert.ok(!this.appliedUniqueWrites.has(write), `Repeated write: ${write}`)
      this.appliedUniqueWrites.add(write)
    }
  }

  private assertReadable(userId: string, record: JsonObject): void {
    const modelRecord = this.model.records.get(record.id as string)
    const isConflictCopyOfUser = record.isDraft === true && record.ownerId === userId
    assert.ok(
      modelRecord ? this.model.canRead(userId, modelRecord) : isConflictCopyOfUser,
      `Record without access: ${userId} received ${JSON.stringify(record)}`,
    )
  }

  private async sendWithToken(method: string, path: string, token: string): Promise<number> {
    const headers = { Authorization: `Bearer ${token}` }
    const request = { method, url: this.apiUrl + path, headers, body: Buffer.alloc(0) }
    return (await sendHttpRequest(request)).status
  }

  private requestAs<Result>(userId: string, method: string, path: string, body?: object) {
    const { token } = this.users.find(({ account }) => account.id === userId)!
    return requestJson<Result>(method, this.apiUrl + path, { token, body })
  }
}

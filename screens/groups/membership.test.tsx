import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"

import { createFakeDevice } from "@/dev/fakes/createFakeDevice"
import { createErrorResponse } from "@/dev/fakes/network"
import { useDefaultGroupStore } from "@/stores/defaultGroup"
import { usePendingInviteStore } from "@/stores/pendingInvite"
import { buildGroup, OTHER_MEMBER } from "@/tests/buildGroup"
import { pressButton } from "@/tests/controls"
import { TEST_ACCOUNT } from "@/tests/createTestServices"
import { getCurrentRoute, navigate, openTab, renderApp } from "@/tests/renderApp"
import { renderGroupApp } from "@/tests/renderGroupApp"

const GROUP = buildGroup()
const groupId = GROUP.id
const PREVIEW = { name: "Family", ownerName: "Ken", memberCount: 1, joinedGroupId: null }

describe("the Groups tab", () => {
  it("shows a guest what signing in adds", async () => {
    await renderApp()

    await openTab("Groups")

    expect(await screen.findByText("See who cooked what")).toBeOnTheScreen()
  })

  it("opens a group with unread messages on its chat", async () => {
    await renderGroupApp([buildGroup({ unreadMessageCount: 2 })])
    await openTab("Groups")

    await pressButton("Family, 2 members, 2 unread messages")

    expect(getCurrentRoute()?.params).toEqual({ groupId, section: "chat" })
  })
})

describe("creating", () => {
  it("asks whether to share with the new group by default", async () => {
    const { server, state } = await renderGroupApp([])
    server.setHandler("POST /groups", ({ body }) => {
      state.groups = [buildGroup({ name: String(body.name) })]
      return state.groups[0]
    })
    await navigate("CreateGroup")

    await fireEvent.changeText(screen.getByLabelText("Group name"), " Flat\t4 ")
    await pressButton("Create group")
    expect(await screen.findByText("Share with Flat 4 by default?")).toBeOnTheScreen()
    await pressButton("Share by default")

    expect(useDefaultGroupStore.getState().groupId).toBe(groupId)
  })

  it("keeps the name and explains a refusal", async () => {
    const { server } = await renderGroupApp([])
    server.setHandler("POST /groups", () => createErrorResponse(409, "too_many_groups"))
    await navigate("CreateGroup")

    await fireEvent.changeText(screen.getByLabelText("Group name"), "Flat 4")
    await pressButton("Create group")

    expect(await screen.findByText(/You can be in 20 groups/)).toBeOnTheScreen()
    expect(screen.getByDisplayValue("Flat 4")).toBeOnTheScreen()
  })
})

describe("joining", () => {
  it("opens the link that launched the app", async () => {
    const device = createFakeDevice()
    device.links.open("okawari://join/ABCD2345")

    await renderApp(device)

    expect(await screen.findByText("You’re invited")).toBeOnTheScreen()
  })

  it("forgets a declined invite without joining", async () => {
    const { device, server } = await renderGroupApp([])
    server.setHandler("POST /invites/preview", () => PREVIEW)
    await act(() => device.links.open("okawari://join/ABCD2345"))

    await pressButton("Not now")

    expect(usePendingInviteStore.getState().inviteCode).toBeNull()
    expect(server.requests.map(({ route }) => route)).not.toContain("POST /invites/accept")
  })

  it("joins with a code as it was typed", async () => {
    const { server, state } = await renderGroupApp([])
    server.setHandler("POST /invites/preview", () => PREVIEW)
    server.setHandler("POST /invites/accept", ({ body }) => {
      state.groups = body.code === "ABCD2345" ? [GROUP] : []
      return state.groups[0]
    })
    await navigate("JoinGroup")

    await fireEvent.changeText(screen.getByLabelText("Invite code"), "ａｂｃｄ 2345")
    await pressButton("Find group")
    await pressButton("Join group")

    expect(await screen.findByText("Share with Family by default?")).toBeOnTheScreen()
  })

  it("lets the user correct an unknown code", async () => {
    const { server } = await renderGroupApp([])
    server.setHandler("POST /invites/preview", () => createErrorResponse(404, "invite_not_found"))
    await navigate("JoinGroup", { inviteCode: "ABCD2345" })

    await pressButton("Enter another code")

    expect(await screen.findByDisplayValue("ABCD2345")).toBeOnTheScreen()
  })
})

describe("inviting", () => {
  it("shares the link and the code", async () => {
    const { device } = await renderGroupApp()
    await navigate("GroupInvite", { groupId })

    await pressButton("Share invite")

    expect(device.sharing.sharedTexts[0]).toMatch(/okawari:\/\/join\/ABCD2345\n.*ABCD 2345/)
  })

  it("copies the code", async () => {
    const { device } = await renderGroupApp()
    await navigate("GroupInvite", { groupId })

    await pressButton("Copy code")

    expect(await device.clipboard.readText()).toBe("ABCD2345")
  })

  it("lets the owner replace an expired code", async () => {
    const expiredGroup = buildGroup({ inviteExpiresAt: "2020-01-01T00:00:00Z" })
    const { server, state } = await renderGroupApp([expiredGroup])
    server.setHandler("POST /groups/{id}/invite-code", () => {
      state.groups = [buildGroup({ inviteCode: "WXYZ6789" })]
      return state.groups[0]
    })
    await navigate("GroupInvite", { groupId })

    await pressButton("Get a new code")

    expect(await screen.findByText("WXYZ 6789")).toBeOnTheScreen()
  })

  it("tells a member whom to ask when the code has expired", async () => {
    await renderGroupApp([
      buildGroup({ ownerId: OTHER_MEMBER.id, inviteExpiresAt: "2020-01-01T00:00:00Z" }),
    ])

    await navigate("GroupInvite", { groupId })

    expect(await screen.findByText("Ask Ken for a new one.")).toBeOnTheScreen()
    expect(screen.queryByRole("button", { name: "Get a new code" })).toBeNull()
  })
})

describe("members", () => {
  it("names the next owner, and leaves after confirmation", async () => {
    const { server, state } = await renderGroupApp()
    server.setHandler(`DELETE /groups/${groupId}/members/${TEST_ACCOUNT.id}`, () => {
      state.groups = []
      return null
    })
    await navigate("GroupMembers", { groupId })

    await pressButton("Leave group")
    await screen.findByText(/Ken becomes the owner/)
    await fireEvent.press(screen.getAllByRole("button", { name: "Leave group" }).at(-1)!)

    expect(await screen.findByText("No groups yet")).toBeOnTheScreen()
  })

  it("offers a non-owner no way to remove a member", async () => {
    await renderGroupApp([buildGroup({ ownerId: OTHER_MEMBER.id })])
    await navigate("GroupMembers", { groupId })

    await pressButton("Options for Ken")

    expect(await screen.findByRole("button", { name: "Block Ken" })).toBeOnTheScreen()
    expect(screen.queryByRole("button", { name: "Remove from group" })).toBeNull()
  })

  it("drops the cached data of a group that the user was removed from", async () => {
    const { server, services, state } = await renderGroupApp()
    await navigate("Group", { groupId })
    await screen.findByText("Nothing on the table yet")

    state.groups = []
    await act(() => server.emitServerEvent("group:update", { groupId }))

    expect(await screen.findByText("You’re no longer in this group")).toBeOnTheScreen()
    await waitFor(() =>
      expect(services.queryClient.getQueriesData({ queryKey: ["group", groupId] })).toEqual([]),
    )
  })
})

it("clears the downloaded photos when a group is lost", async () => {
  const { device, server, state } = await renderGroupApp()
  const clearDownloads = jest.spyOn(device.mediaFiles, "clearDownloads")
  await openTab("Groups")
  await screen.findByText("Family")

  state.groups = []
  await act(() => server.emitServerEvent("group:update", { groupId }))

  await waitFor(() => expect(clearDownloads).toHaveBeenCalledTimes(1))
})

it("changes the default group in Settings", async () => {
  await renderGroupApp()
  await navigate("Settings")

  await pressButton("Default sharing, Only me")
  await fireEvent.press(await screen.findByRole("radio", { name: "Family" }))

  expect(screen.getByRole("button", { name: "Default sharing, Family" })).toBeOnTheScreen()
})

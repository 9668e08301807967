import { listRequestedDishes } from "./requestedDishes"

const NOW_MS = Date.parse("2027-03-31T12:00:00Z")

function createRequest(userId: string, dishName: string, createdAt = "2027-03-30T12:00:00Z") {
  const normalizedName = dishName.toLowerCase()
  return { id: `${userId}-${dishName}`, userId, dishName, normalizedName, createdAt }
}

it("shows two members who ask for the same dish as an overlap", () => {
  const requests = [createRequest("mio", "Gyoza"), createRequest("ken", "gyoza")]

  expect(listRequestedDishes(requests, "mio", NOW_MS)).toMatchObject([
    { dishName: "Gyoza", ownRequestId: "mio-Gyoza", otherUserIds: ["ken"], isOverlap: true },
  ])
})

it("does not count one member asking twice as an overlap", () => {
  const requests = [createRequest("ken", "Gyoza"), createRequest("ken", "gyoza")]

  expect(listRequestedDishes(requests, "mio", NOW_MS)).toMatchObject([{ isOverlap: false }])
})

it("drops a request after 30 days", () => {
  const requests = [
    createRequest("ken", "Gyoza", "2027-03-01T12:00:00Z"),
    createRequest("ken", "Curry", "2027-03-01T12:00:01Z"),
  ]

  expect(listRequestedDishes(requests, "mio", NOW_MS)).toMatchObject([{ dishName: "Curry" }])
})

it("lists the most wanted dish first, then the newest", () => {
  const requests = [
    createRequest("ken", "Curry", "2027-03-29T12:00:00Z"),
    createRequest("ken", "Ramen", "2027-03-30T12:00:00Z"),
    createRequest("ken", "Gyoza", "2027-03-20T12:00:00Z"),
    createRequest("aya", "Gyoza", "2027-03-21T12:00:00Z"),
  ]

  const dishNames = listRequestedDishes(requests, "mio", NOW_MS).map((dish) => dish.dishName)

  expect(dishNames).toEqual(["Gyoza", "Ramen", "Curry"])
})

import { readFileSync } from "node:fs"
import { createServer, type RequestListener } from "node:http"
import type { AddressInfo } from "node:net"

import { LIMITS } from "@/domain/limits"

import type { Phone } from "./support/Phone"
import { expect, test } from "./support/test"

const RECIPE_PAGE = `<!doctype html><script type="application/ld+json">${JSON.stringify({
  "@type": "Recipe",
  name: "Leek &amp; barley soup",
  image: "/photo.jpg",
  recipeYield: "Serves 4",
  recipeIngredient: ["2 leeks", "150 g pearl barley"],
  recipeInstructions: [{ "@type": "HowToStep", text: "Simmer for 40 minutes." }],
})}</script>`

const LATIN_1_PAGE = Buffer.from(
  '<div itemscope itemtype="https://schema.org/Recipe"><h1 itemprop="name">Crème brûlée</h1><p itemprop="recipeIngredient">4 egg yolks</p></div>',
  "latin1",
)

const RESPONSES: Record<string, [contentType: string, body: string | Buffer]> = {
  "/soup": ["text/html", RECIPE_PAGE],
  "/photo.jpg": ["image/jpeg", readFileSync("dev/seed/photos/pho-soup.jpg")],
  "/latin-1": ["text/html; charset=iso-8859-1", LATIN_1_PAGE],
  "/large": ["text/html", " ".repeat(LIMITS.pageBytes + 1)],
}

const sendResponse: RequestListener = (request, response) => {
  const [contentType, body] = RESPONSES[request.url ?? ""] ?? ["text/html", ""]
  // A phone needs no CORS header, but the preview's browser does.
  response.writeHead(body ? 200 : 404, {
    "Content-Type": contentType,
    "Access-Control-Allow-Origin": "*",
  })
  response.end(body)
}

const server = createServer(sendResponse)

test.beforeAll(() => new Promise<void>((resolve) => server.listen(0, "127.0.0.1", resolve)))
test.afterAll(() => void server.close())

async function importPath(phone: Phone, path: string) {
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}${path}`
  await phone.navigate("LinkImport")
  await phone.getField("Link to the recipe").fill(url)
  await phone.getButton("Get the recipe").click()
  return url
}

test("a page's recipe becomes a private draft with its photo and link", async ({ phone }) => {
  const url = await importPath(phone, "/soup")

  await expect(phone.getField("Title")).toHaveValue("Leek & barley soup")
  expect(
    await phone.page.evaluate(() => window.okawari.services.records.list("recipes")),
  ).toMatchObject([
    {
      baseServings: 4,
      ingredients: [{ name: "leeks" }, { name: "pearl barley", quantity: 150, unit: "g" }],
      steps: ["Simmer for 40 minutes."],
      photoUrls: [expect.stringMatching(/^\/media\//)],
      sourceUrl: url,
      origin: "link",
      visibility: "private",
      isDraft: true,
    },
  ])
})

test("a page is decoded with the charset that it is served with", async ({ phone }) => {
  await importPath(phone, "/latin-1")

  await expect(phone.getField("Title")).toHaveValue("Crème brûlée")
})

test("a page over the size limit is refused", async ({ phone }) => {
  await importPath(phone, "/large")

  await expect(phone.getText(/over the 5 MB limit/)).toBeVisible()
})

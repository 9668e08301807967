import { gzipSync as gzipNatively } from "node:zlib"

import * as fc from "fast-check"
import { gzipSync, zipSync } from "fflate"

import { createMemoryFile } from "@/dev/fakes/archiveFiles"
import { LIMITS } from "@/domain/limits"
import { archives } from "@/i18n/en/archives"
import {
  createPaprikaArchive,
  createZip,
  PHOTO_BASE64,
  PHOTO_BYTES,
  toBytes,
} from "@/tests/archiveFixtures"

import { openArchive } from "./archiveEntries"
import { ArchiveError } from "./errors"
import { scanRecipes } from "./scanRecipes"

const SOUP = { "@type": "Recipe", name: "Soup" }
const END_RECORD_SIZE = 22

async function scanFile(bytes: Uint8Array, name = "export.zip") {
  return scanRecipes(await openArchive(createMemoryFile(name, bytes)), archives.noteLabels)
}

async function listTitles(bytes: Uint8Array, name?: string) {
  return (await scanFile(bytes, name)).recipes.map(({ draft }) => draft.title)
}

/** Edits the central directory header of a ZIP's first entry. */
function editHeader(zip: Uint8Array, edit: (header: DataView) => void) {
  const offset = new DataView(zip.buffer).getUint32(zip.length - 6, true)
  edit(new DataView(zip.buffer, offset))
  return zip
}

/** Moves the directory's position into ZIP64 records, as some archivers do for any size. */
function convertToZip64(zip: Uint8Array) {
  const endOffset = zip.length - END_RECORD_SIZE
  const end = Buffer.from(zip.subarray(endOffset))
  const records = Buffer.alloc(56 + 20)
  records.writeUInt32LE(0x06064b50, 0)
  records.writeUInt32LE(end.readUInt16LE(10), 32)
  records.writeUInt32LE(end.readUInt32LE(12), 40)
  records.writeUInt32LE(end.readUInt32LE(16), 48)
  records.writeUInt32LE(0x07064b50, 56)
  records.writeUInt32LE(endOffset, 64)
  return new Uint8Array(Buffer.concat([zip.subarray(0, endOffset), records, end.fill(0xff, 8, 20)]))
}

/** Declares an entry's expanded size in a ZIP64 extra field instead of its header. */
function createZipWithZip64Field() {
  const content = toBytes(SOUP)
  const field = new Uint8Array(new BigUint64Array([BigInt(content.length)]).buffer)
  // fflate refuses to write the ZIP64 field's id, so the id is set afterwards.
  const zip = zipSync({ "a.json": [content, { extra: { 0x6666: field } }] })
  return editHeader(zip, (header) => {
    header.setUint32(24, 0xffffffff, true)
    header.setUint16(46 + "a.json".length, 1, true)
  })
}

it.each([
  ["a ZIP64 extra field", createZipWithZip64Field()],
  ["a single JSON file", toBytes(SOUP)],
  ["a byte-order mark", toBytes(`\ufeff${JSON.stringify(SOUP)}`)],
  ["an upper-case extension in a subdirectory", createZip({ "a/b/RECIPE.JSON": SOUP })],
  ["macOS entries", createZip({ "a.json": SOUP, "__MACOSX/._a.json": "x", "._a.json": "x" })],
  ["a ZIP64 directory", convertToZip64(createZip({ "a.json": SOUP }))],
  ["gzip entries", createPaprikaArchive([{ name: "Soup" }])],
])("reads the recipe from %s", async (_, bytes) => {
  const { recipes, skipped } = await scanFile(bytes)

  expect([recipes.map(({ draft }) => draft.title), skipped]).toEqual([["Soup"], []])
})

it.each([
  [
    "Nextcloud",
    createZip({ "Soup/recipe.json": SOUP, "Soup/thumb.jpg": "x", "Soup/full.jpg": PHOTO_BYTES }),
  ],
  ["Mealie", createZip({ "soup/soup.json": SOUP, "soup/images/original.webp": PHOTO_BYTES })],
  ["Paprika", createPaprikaArchive([{ name: "Soup", photo_data: PHOTO_BASE64 }])],
])("finds the photo of a %s recipe", async (_, bytes) => {
  const { recipes } = await scanFile(bytes)

  expect(await Promise.all(recipes[0]!.photoReaders.map((read) => read()))).toEqual([PHOTO_BYTES])
})

describe("one bad entry", () => {
  it.each([
    ["invalidJson", "bad.json", "{"],
    ["invalidEncoding", "bad.json", new Uint8Array([0x22, 0xe9, 0x22])],
    ["notRecipe", "bad.json", { theme: "dark" }],
    ["noTitle", "bad.json", { "@type": "Recipe", name: null }],
    ["nestedArchive", "bad.zip", createZip({})],
    ["corruptEntry", "bad.paprikarecipe", gzipSync(toBytes(SOUP)).subarray(0, 25)],
  ])("is skipped as %s and does not stop the rest", async (reason, name, content) => {
    const { recipes, skipped } = await scanFile(createZip({ [name]: content, "good.json": SOUP }))

    expect([recipes.length, skipped]).toEqual([1, [{ name, reason }]])
  })

  it.each([
    ["encrypted", (header: DataView) => header.setUint16(8, 1, true)],
    ["corruptEntry", (header: DataView) => header.setUint32(16, 0, true)],
    [
      "entryTooLarge",
      (header: DataView) => header.setUint32(24, LIMITS.archiveEntryBytes + 1, true),
    ],
  ])("is skipped as %s by its header", async (reason, edit) => {
    const { skipped } = await scanFile(editHeader(createZip({ "a.json": SOUP }), edit))

    expect(skipped).toEqual([{ name: "a.json", reason }])
  })

  it("is not expanded past the size that it declares", async () => {
    const zip = editHeader(createZip({ "a.json": " ".repeat(100_000) }), (header) =>
      header.setUint32(24, 10, true),
    )

    expect((await scanFile(zip)).skipped).toEqual([{ name: "a.json", reason: "entryTooLarge" }])
  })

  it("is skipped when its gzip content expands past the entry limit", async () => {
    const content = gzipNatively(Buffer.alloc(LIMITS.archiveEntryBytes + 1))

    const { skipped } = await scanFile(createZip({ "a.paprikarecipe": new Uint8Array(content) }))

    expect(skipped).toEqual([{ name: "a.paprikarecipe", reason: "entryTooLarge" }])
  })
})

describe("a whole file", () => {
  it.each([
    ["empty", new Uint8Array()],
    ["corrupt", createZip({ "a.json": SOUP }).subarray(0, 60)],
    ["unsupportedFormat", createZip({ "holiday.jpg": PHOTO_BYTES })],
  ])("is refused as %s", async (code, bytes) => {
    await expect(scanFile(bytes)).rejects.toMatchObject({ code })
  })

  it("is refused by its declared expanded size", async () => {
    const zip = createZip({ "a.json": SOUP, "b.json": SOUP })

    const scan = scanFile(editHeader(zip, (header) => header.setUint32(24, 2 ** 32 - 2, true)))

    await expect(scan).rejects.toMatchObject({ code: "tooLarge" })
  })

  it("is refused by its entry count", async () => {
    const zip = zipSync({})
    new DataView(zip.buffer).setUint16(10, LIMITS.archiveEntryCount + 1, true)

    await expect(scanFile(zip)).rejects.toMatchObject({ code: "tooManyEntries" })
  })

  it("never yields a wrong recipe or an unexplained error when one byte is damaged", async () => {
    const zip = createZip({ "a.json": SOUP })
    const damages = fc.tuple(fc.nat(zip.length - 1), fc.nat(255))

    await fc.assert(
      fc.asyncProperty(damages, ([index, byte]) =>
        listTitles(zip.slice().fill(byte, index, index + 1)).then(
          (titles) => titles.every((title) => title === "Soup"),
          (error) => error instanceof ArchiveError,
        ),
      ),
      { seed: 1, numRuns: 1000 },
    )
  })
})

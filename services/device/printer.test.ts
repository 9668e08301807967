import { printAsync, printToFileAsync } from "expo-print"

import { expoPrinter } from "./printer"

const mockMove = jest.fn()

jest.mock("expo-print", () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }))
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: jest.fn((...parts: string[]) => ({ uri: parts.join("/"), move: mockMove })),
}))

// On iOS, expo-print rejects with PrintIncompleteException when the dialog is closed.
test("closing the print dialog is not an error", async () => {
  jest
    .mocked(printAsync)
    .mockRejectedValue(Object.assign(new Error(), { code: "ERR_PRINT_INCOMPLETE" }))

  await expect(expoPrinter.print("<p></p>")).resolves.toBeUndefined()
})

test("a failed print job is an error", async () => {
  jest.mocked(printAsync).mockRejectedValue(new Error("Printing job failed"))

  await expect(expoPrinter.print("<p></p>")).rejects.toThrow("Printing job failed")
})

test("a PDF replaces an earlier file of the same name", async () => {
  jest
    .mocked(printToFileAsync)
    .mockResolvedValue({ uri: "file:///cache/Print/1.pdf", numberOfPages: 1 })

  const uri = await expoPrinter.createPdf("<p></p>", "Stew.pdf")

  expect(uri).toBe("file:///cache/Stew.pdf")
  expect(mockMove).toHaveBeenCalledWith(expect.objectContaining({ uri }), { overwrite: true })
})

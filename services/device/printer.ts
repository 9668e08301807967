import { File, Paths } from "expo-file-system"
import { printAsync, printToFileAsync } from "expo-print"

export interface Printer {
  /** Opens the system's print dialog. Closing the dialog is not an error. */
  print(html: string): Promise<void>
  /** Writes an A4 PDF named `fileName` to the cache directory and returns its URI. */
  createPdf(html: string, fileName: string): Promise<string>
}

const A4_POINTS = { width: 595, height: 842 }
// iOS takes page margins from this option, and Android from the document's @page rule.
const MARGIN_POINTS = { top: 48, right: 48, bottom: 48, left: 48 }

function isCancellation(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === "ERR_PRINT_INCOMPLETE"
}

export const expoPrinter: Printer = {
  async print(html) {
    try {
      await printAsync({ html, margins: MARGIN_POINTS })
    } catch (error) {
      if (!isCancellation(error)) throw error
    }
  },
  async createPdf(html, fileName) {
    const { uri } = await printToFileAsync({ html, ...A4_POINTS, margins: MARGIN_POINTS })
    const namedFile = new File(Paths.cache, fileName)
    await new File(uri).move(namedFile, { overwrite: true })
    return namedFile.uri
  },
}

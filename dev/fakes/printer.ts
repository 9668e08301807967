import type { Printer } from "@/services/device/printer"

export interface FakePrinter extends Printer {
  /** The HTML of each printed page and each PDF, in order. */
  documents: string[]
}

export function createFakePrinter(): FakePrinter {
  const documents: string[] = []
  return {
    documents,
    async print(html) {
      documents.push(html)
    },
    async createPdf(html, fileName) {
      documents.push(html)
      return `file:///cache/${fileName}`
    },
  }
}

import { Directory, File, Paths, UploadType } from "expo-file-system"
import { Image } from "expo-image"

export interface UploadOptions {
  url: string
  headers: Record<string, string>
  mimeType: string
  signal: AbortSignal
}

/** Photos and audio, addressed by file name because iOS moves the document directory on update. */
export interface MediaFiles {
  /** Must resolve before any other method is called. */
  open(): Promise<void>
  copy(sourceUri: string, fileName: string): Promise<void>
  write(fileName: string, bytes: Uint8Array): Promise<void>
  read(fileName: string): Promise<Uint8Array>
  /** Returns any local file as a FormData part. */
  readBlob(fileUri: string): Promise<Blob>
  exists(fileName: string): boolean
  getUri(fileName: string): string
  /** Sends a multipart PUT with the field `file`. Resolves for every HTTP status. */
  upload(fileName: string, options: UploadOptions): Promise<{ status: number; body: string }>
  /** Does nothing when the file is absent. */
  remove(fileName: string): Promise<void>
  removeAll(): Promise<void>
  /** Empties the cache of photos that were loaded from the server. */
  clearDownloads(): Promise<void>
}

const getDirectory = (): Directory => new Directory(Paths.document, "media")
const getFile = (fileName: string): File => new File(getDirectory(), fileName)

export const expoMediaFiles: MediaFiles = {
  open: async () => getDirectory().create({ idempotent: true }),
  copy: (sourceUri, fileName) => new File(sourceUri).copy(getFile(fileName)),
  write: (fileName, bytes) => getFile(fileName).write(bytes),
  read: (fileName) => getFile(fileName).bytes(),
  readBlob: async (fileUri) => new File(fileUri),
  exists: (fileName) => getFile(fileName).exists,
  getUri: (fileName) => getFile(fileName).uri,
  upload: (fileName, { url, ...options }) =>
    getFile(fileName).upload(url, {
      ...options,
      httpMethod: "PUT",
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
    }),
  async remove(fileName) {
    const file = getFile(fileName)
    if (file.exists) file.delete()
  },
  async removeAll() {
    getDirectory().delete()
    getDirectory().create()
  },
  async clearDownloads() {
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()])
  },
}

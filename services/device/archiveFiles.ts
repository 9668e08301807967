import { Directory, File, FileMode, Paths } from "expo-file-system"

export interface FileReader {
  size: number
  read: (offset: number, length: number) => Promise<Uint8Array>
  close: () => void
}

export interface FileWriter {
  append: (bytes: Uint8Array) => Promise<void>
  /** Returns the URI of the finished file. */
  close: () => string
}

/** Files that may be too large for memory, and so are read and written piece by piece. */
export interface ArchiveFiles {
  openReader: (uri: string) => Promise<FileReader>
  /** Creates or replaces the file `name` in the cache directory. */
  createTemporaryFile: (name: string) => FileWriter
  deleteFile: (uri: string) => void
  deleteTemporaryFiles: () => void
}

const getTemporaryDirectory = (): Directory => new Directory(Paths.cache, "archives")

export const expoArchiveFiles: ArchiveFiles = {
  async openReader(uri) {
    const file = new File(uri)
    const handle = file.open(FileMode.ReadOnly)
    return {
      size: file.size,
      read(offset, length) {
        handle.offset = offset
        return handle.readBytes(length)
      },
      close: () => handle.close(),
    }
  },

  createTemporaryFile(name) {
    const file = new File(getTemporaryDirectory(), name)
    file.create({ overwrite: true, intermediates: true })
    const handle = file.open(FileMode.WriteOnly)
    return {
      append: (bytes) => handle.writeBytes(bytes),
      close() {
        handle.close()
        return file.uri
      },
    }
  },

  deleteFile(uri) {
    const file = new File(uri)
    if (file.exists) file.delete()
  },

  deleteTemporaryFiles() {
    const directory = getTemporaryDirectory()
    if (directory.exists) directory.delete()
  },
}

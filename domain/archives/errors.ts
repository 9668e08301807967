/** Why a whole file is refused. */
export type ArchiveErrorCode =
  "empty" | "unsupportedFormat" | "corrupt" | "tooLarge" | "tooManyEntries" | "newerBackup"

/** Why one entry is skipped while the others are imported. */
export type SkipReason =
  | "duplicate"
  | "noTitle"
  | "notRecipe"
  | "invalidJson"
  | "invalidEncoding"
  | "corruptEntry"
  | "entryTooLarge"
  | "encrypted"
  | "nestedArchive"
  | "invalidRecord"
  | "needsSignIn"

export interface SkippedItem {
  /** The recipe's title, or the entry's file name when no title could be read. */
  name: string
  reason: SkipReason
}

export class ArchiveError extends Error {
  constructor(
    readonly code: ArchiveErrorCode,
    message: string,
  ) {
    super(message)
  }
}

export class EntryError extends Error {
  constructor(
    readonly reason: SkipReason,
    message: string,
  ) {
    super(message)
  }
}

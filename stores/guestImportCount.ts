import { number, object, string } from "yup"

import { NO_IMPORTS, type ImportCount } from "@/domain/imports/quota"

import { createPersistedStore } from "./createPersistedStore"

/** Photo imports made without an account. Sign-in sends it to the server; sign-out keeps it. */
export const useGuestImportCount = createPersistedStore<ImportCount>({
  name: "guestImportCount",
  scope: "device",
  initialState: NO_IMPORTS,
  schema: object({
    importsMonth: string()
      .matches(/^\d{4}-\d{2}$/)
      .nullable(),
    importsUsedThisMonth: number().integer().min(0).required(),
  }),
})

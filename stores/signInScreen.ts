import { create } from "zustand"

/** Lets the app-wide banner stop asking for sign-in while that screen is open. */
export const useSignInScreenStore = create(() => ({ isOpen: false }))

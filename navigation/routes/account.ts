export type AccountRoutes = {
  Settings: undefined
  /** Goes back to its caller when sign-in has finished. */
  SignIn: undefined
  DeleteAccount: undefined
}

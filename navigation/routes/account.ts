export type AccountRoutes = {
  Settings: undefined
  SignIn: undefined
}

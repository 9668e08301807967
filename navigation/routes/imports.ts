export type ImportRoutes = {
  PhotoImport: undefined
  VoiceImport: undefined
  TextImport: undefined
}

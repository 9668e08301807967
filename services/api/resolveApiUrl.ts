const DEV_SERVER_PORT = 8000

interface ApiUrlSources {
  /** The value of EXPO_PUBLIC_API_URL at build time. */
  configuredUrl: string | undefined
  /** Metro's `host:port`, which only a development build has. */
  metroHost: string | undefined
  isDevelopment: boolean
}

/** A development build defaults to the computer that runs Metro. A release requires HTTPS. */
export function resolveApiUrl({ configuredUrl, metroHost, isDevelopment }: ApiUrlSources): string {
  if (isDevelopment && !configuredUrl) {
    return `http://${(metroHost ?? "localhost").replace(/:\d+$/, "")}:${DEV_SERVER_PORT}`
  }
  if (!configuredUrl || (!isDevelopment && !configuredUrl.startsWith("https://"))) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must start with https:// in a release, got "${configuredUrl}"`,
    )
  }
  return configuredUrl.replace(/\/+$/, "")
}

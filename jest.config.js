const sharedConfig = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: ["<rootDir>/server/", "<rootDir>/dev/preview/package.json"],
  // These packages publish ES modules or untranspiled source.
  transformIgnorePatterns: [
    "/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@shopify/flash-list|standard-navigation|fast-check|pure-rand|uuid|htmlparser2|dom|entities))",
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
}

const logicProject = {
  ...sharedConfig,
  displayName: "logic",
  testEnvironment: "node",
  testMatch: ["<rootDir>/**/*.test.ts"],
  transform: { "\\.[jt]sx?$": ["babel-jest", { caller: { name: "metro", platform: "ios" } }] },
}

function createPhoneProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/**/*.test.tsx"],
    resolver: "react-native-reanimated/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/tests/setUpPhone.ts"],
  }
}

module.exports = {
  projects: [logicProject, createPhoneProject("ios"), createPhoneProject("android")],
  testTimeout: 120_000,
  collectCoverageFrom: [
    "AppRoot.tsx",
    "{components,domain,hooks,navigation,screens,services,stores,theme,validators}/**/*.{ts,tsx}",
    "!**/*.test.{ts,tsx}",
  ],
}

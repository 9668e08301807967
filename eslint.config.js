const { defineConfig } = require("eslint/config")
const expoConfig = require("eslint-config-expo/flat")
const prettierConfig = require("eslint-config-prettier")
const globals = require("globals")

const TEST_FILES = ["**/*.test.{ts,tsx}", "tests/**", "e2e/**"]
const TOOLING_FILES = ["dev/**", "plugins/**", "*.config.{js,ts}", ...TEST_FILES]

// Each layer may import only the layers after it.
const LAYERS = [["screens"], ["components", "hooks"], ["stores", "services"], ["domain"]]

function restrictLayer(directories, layerIndex) {
  const forbiddenDirectories = [...LAYERS.slice(0, layerIndex).flat(), "dev", "tests", "e2e"]
  const patterns = [
    {
      regex: `^(@/|(\\.\\./)+)(${forbiddenDirectories.join("|")})/`,
      message:
        "Imports point from screens to hooks and components, to stores and services, to domain.",
    },
    {
      regex: "^(date-fns|@expo/vector-icons)$",
      message: "Import by subpath to keep the bundle small.",
    },
  ]
  if (directories.includes("domain")) {
    patterns.push({
      regex: "^(react|expo|@expo|@react)",
      message: "domain/ has no React and no I/O.",
    })
  }
  return {
    files: directories.map((directory) => `${directory}/**`),
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns }] },
  }
}

module.exports = defineConfig([
  { ignores: ["server/", "**/dist/", "coverage/", "ios/", "android/", "services/api/generated/"] },
  expoConfig,
  prettierConfig,
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/consistent-type-imports": "error",
      // The type checker covers these, and they parse every imported package.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: { "@typescript-eslint/explicit-module-boundary-types": "error" },
  },
  {
    // Node and Chromium have these; Hermes on a phone does not.
    ignores: TOOLING_FILES,
    rules: {
      "no-restricted-globals": [
        "error",
        "window",
        "document",
        "localStorage",
        "navigator",
        "DOMParser",
        "Buffer",
        "crypto",
      ],
      "no-restricted-properties": [
        "error",
        { property: "toSorted" },
        ...["Segmenter", "PluralRules", "RelativeTimeFormat", "ListFormat"].map((property) => ({
          object: "Intl",
          property,
        })),
      ],
    },
  },
  restrictLayer(["navigation", "theme", "i18n", "validators"], 0),
  ...LAYERS.map(restrictLayer),
  { files: ["**/*.js"], languageOptions: { globals: globals.node } },
])

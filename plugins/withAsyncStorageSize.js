const { withGradleProperties } = require("expo/config-plugins")

const KEY = "AsyncStorage_db_size_in_MB"

/** Raises AsyncStorage's limit on Android from its default of 6 MB to `megabytes`. */
module.exports = function withAsyncStorageSize(config, { megabytes }) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.key !== KEY),
      { type: "property", key: KEY, value: String(megabytes) },
    ]
    return gradleConfig
  })
}

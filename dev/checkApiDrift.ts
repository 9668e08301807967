/** Fails when server/openapi.json or the app's API types do not match the server's code. */
import { execSync } from "node:child_process"
import { readFileSync } from "node:fs"

const GENERATED_PATHS = ["server/openapi.json", "services/api/generated/schema.ts"]

const previousContents = GENERATED_PATHS.map((filePath) => readFileSync(filePath, "utf8"))
execSync("npm run --silent generate:api", { stdio: "inherit" })
const outdatedPaths = GENERATED_PATHS.filter(
  (filePath, index) => readFileSync(filePath, "utf8") !== previousContents[index],
)

if (outdatedPaths.length > 0) {
  console.error(
    `${outdatedPaths.join(" and ")} did not match the server. Commit the regenerated files.`,
  )
  process.exitCode = 1
}

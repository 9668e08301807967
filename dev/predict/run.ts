/** Runs a production parser on JSON lines: `npm run predict -- KIND < cases.jsonl`. */
import { spawnSync } from "node:child_process"
import { createInterface } from "node:readline"

const APP_KINDS = ["ingredient", "scale", "page", "archive"]
const SERVER_KINDS = ["text", "voice", "photo"]

interface Predictor {
  predict(input: unknown): object | Promise<object>
}

async function runAppParser(kind: string): Promise<void> {
  const { predict }: Predictor = await import(`./${kind}.ts`)
  for await (const line of createInterface({ input: process.stdin })) {
    try {
      console.log(JSON.stringify(await predict(JSON.parse(line))))
    } catch (error) {
      console.error(error)
      console.log("{}")
    }
  }
}

function runServerParser(kind: string): void {
  const { status } = spawnSync("server/.venv/bin/python", ["-m", "dev.predict", kind], {
    env: { ...process.env, PYTHONPATH: "server" },
    stdio: "inherit",
  })
  process.exitCode = status ?? 1
}

const kind = process.argv[2] ?? ""
if (APP_KINDS.includes(kind)) {
  void runAppParser(kind)
} else if (SERVER_KINDS.includes(kind)) {
  runServerParser(kind)
} else {
  console.error(`KIND must be one of ${[...APP_KINDS, ...SERVER_KINDS].join(", ")}, not "${kind}"`)
  process.exitCode = 2
}

import { parseArgs } from "node:util"

import { withApiServer } from "@/dev/headless/withApiServer"

import { Simulation } from "./Simulation"

const { values: options } = parseArgs({
  options: {
    "first-seed": { type: "string", default: "1" },
    "seed-count": { type: "string", default: "20" },
    "api-url": { type: "string" },
  },
})

async function runSeeds(apiUrl: string): Promise<void> {
  const firstSeed = Number(options["first-seed"])
  const seedCount = Number(options["seed-count"])
  const eventCounts: Record<string, number> = {}
  let passedCount = 0
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed += 1) {
    const simulation = new Simulation(seed, apiUrl)
    try {
      await simulation.run()
      passedCount += 1
    } catch (error) {
      console.log(`Seed ${seed} failed: ${String(error)}`)
      process.exitCode = 1
    }
    simulation.eventCounts.forEach((count, name) => {
      eventCounts[name] = (eventCounts[name] ?? 0) + count
    })
  }
  console.table(eventCounts)
  console.log(`${passedCount} of ${seedCount} seeds passed`)
}

void (options["api-url"] ? runSeeds(options["api-url"]) : withApiServer(runSeeds))

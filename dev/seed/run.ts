/** `npm run seed`: loads a demo household into the server that `npm run dev` started. */
import { seedHousehold, TEST_LOGINS } from "./demoHousehold"

const apiUrl = process.argv[2] ?? "http://127.0.0.1:8000"

async function runSeed(): Promise<void> {
  const healthResponse = await fetch(`${apiUrl}/health`).catch(() => null)
  if (!healthResponse) {
    console.error(`No server answers at ${apiUrl}. Start it with: npm run dev`)
    process.exit(1)
  }
  await seedHousehold(apiUrl)
  console.log("Test logins (npm run dev prints each sign-in code):")
  for (const [name, email] of Object.entries(TEST_LOGINS)) console.log(`  ${name}  ${email}`)
}

void runSeed()

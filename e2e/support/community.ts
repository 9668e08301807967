import type { NewRecordFields } from "@/domain/records/defaults"
import type { Recipe } from "@/domain/records/types"

import type { Phone } from "./Phone"
import { waitForSync } from "./signIn"

/** Publishes a recipe without the screens. The phone must be signed in. */
export async function publishRecipe(
  phone: Phone,
  fields: NewRecordFields<"recipes">,
): Promise<Recipe> {
  const recipe = await phone.createRecord("recipes", { visibility: "community", ...fields })
  await waitForSync(phone)
  return recipe
}

export async function searchCommunity(phone: Phone, query: string): Promise<void> {
  await phone.openTab("Recipes", { section: "community" })
  await phone.getField(phone.t("community.list.search")).fill(query)
}

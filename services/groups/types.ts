import type { components } from "@/services/api/generated/schema"

type Schemas = components["schemas"]

export type Group = Schemas["GroupDetail"]
export type GroupMember = Schemas["GroupMember"]
export type InvitePreview = Schemas["InvitePreview"]
export type SharedMeal = Schemas["SharedMeal"]
export type DishRequest = Schemas["DishRequestDetail"]
export type ChatMessage = Schemas["MessageDetail"]
export type MessagePage = Schemas["MessagePage"]

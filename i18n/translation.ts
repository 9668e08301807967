import type { en } from "./en"

// Japanese has one plural form, so it has no `_one` keys.
type WithoutSingularForms<Texts> = {
  [Key in keyof Texts as Key extends `${string}_one` ? never : Key]: Texts[Key] extends string
    ? string
    : WithoutSingularForms<Texts[Key]>
}

/** The Japanese texts of `Namespace`, which must have the keys of the English ones. */
export type Translation<Namespace extends keyof typeof en> = WithoutSingularForms<
  (typeof en)[Namespace]
>

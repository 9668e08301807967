import { useEffect, useState } from "react"

import { LIMITS } from "@/domain/limits"
import { truncateCodePoints } from "@/domain/text/codePoints"

const DEBOUNCE_MS = 250

/** `query` follows `text` once typing pauses, so that not every keystroke sends a request. */
export function useCommunitySearch(): {
  text: string
  query: string
  setText: (text: string) => void
} {
  const [text, setText] = useState("")
  const [query, setQuery] = useState("")

  useEffect(() => {
    const nextQuery = truncateCodePoints(text.trim(), LIMITS.titleLength)
    const timer = setTimeout(() => setQuery(nextQuery), nextQuery === "" ? 0 : DEBOUNCE_MS)
    return () => clearTimeout(timer)
  }, [text])

  return { text, query, setText }
}

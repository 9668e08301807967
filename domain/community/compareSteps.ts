import { diffArrays } from "diff"

export interface TextSegment {
  kind: "same" | "added" | "removed"
  text: string
}

export interface StepChange {
  kind: "added" | "removed" | "changed"
  /** Counts from 1, in the arrangement; a removed step has its number in the original. */
  stepNumber: number
  segments: TextSegment[]
}

export interface StepComparison {
  changes: StepChange[]
  unchangedCount: number
}

// Japanese has no spaces and Hermes no Intl.Segmenter, so a run of one script stands for a word.
const TOKEN =
  /[\u3041-\u309f]+|[\u30a0-\u30ff]+|[\u3400-\u9fff々]+|\d+(?:[.,]\d+)*|[^\P{L}\u3041-\u9fff]+|\s+|./gsu
/** Bounds the diff's time. A step with more edits than this reads better as a rewrite anyway. */
const MAX_TOKEN_EDIT_COUNT = 200
const MIN_SHARED_WORD_RATIO = 0.3

export function compareSteps(originalSteps: string[], arrangedSteps: string[]): StepComparison {
  const originalWords = new Map(originalSteps.map((step) => [step, getWords(step)]))
  const changes: StepChange[] = []
  let unchangedCount = 0
  let originalCount = 0
  let arrangedCount = 0
  let removedSteps: { text: string; stepNumber: number }[] = []
  const reportRemovedSteps = (count = removedSteps.length): void => {
    for (const { text, stepNumber } of removedSteps.splice(0, count)) {
      changes.push({ kind: "removed", stepNumber, segments: [{ kind: "removed", text }] })
    }
  }

  // Within a run of differences, diffArrays lists the removed items before the added ones.
  for (const { value: steps, added, removed } of diffArrays(originalSteps, arrangedSteps)) {
    if (removed) {
      removedSteps = steps.map((text) => ({ text, stepNumber: (originalCount += 1) }))
    } else if (added) {
      for (const text of steps) {
        const stepNumber = (arrangedCount += 1)
        const candidates = removedSteps.map(
          (step) => originalWords.get(step.text) ?? new Set<string>(),
        )
        const index = findMostSimilarIndex(getWords(text), candidates)
        reportRemovedSteps(Math.max(index, 0))
        const previous = index === -1 ? undefined : removedSteps.shift()
        changes.push(
          previous
            ? { kind: "changed", stepNumber, segments: compareText(previous.text, text) }
            : { kind: "added", stepNumber, segments: [{ kind: "added", text }] },
        )
      }
    } else {
      reportRemovedSteps()
      unchangedCount += steps.length
      originalCount += steps.length
      arrangedCount += steps.length
    }
  }
  reportRemovedSteps()
  return { changes, unchangedCount }
}

function tokenize(text: string): string[] {
  return text.match(TOKEN) ?? []
}

function getWords(text: string): Set<string> {
  return new Set(tokenize(text.toLowerCase()).filter((token) => /[\p{L}\d]/u.test(token)))
}

/** Returns -1 when no candidate shares enough words to count as an edit of the same step. */
function findMostSimilarIndex(words: Set<string>, candidates: Set<string>[]): number {
  const ratios = candidates.map((candidate) => {
    const sharedCount = [...words].filter((word) => candidate.has(word)).length
    return (2 * sharedCount) / (words.size + candidate.size || 1)
  })
  const bestRatio = Math.max(...ratios)
  return bestRatio >= MIN_SHARED_WORD_RATIO ? ratios.indexOf(bestRatio) : -1
}

function compareText(original: string, arranged: string): TextSegment[] {
  const parts = diffArrays(tokenize(original), tokenize(arranged), {
    maxEditLength: MAX_TOKEN_EDIT_COUNT,
  }) ?? [
    { value: [original], added: false, removed: true },
    { value: [arranged], added: true, removed: false },
  ]

  const segments: TextSegment[] = []
  const pending = { removed: "", added: "" }
  const appendPending = (): void => {
    for (const kind of ["removed", "added"] as const) {
      if (pending[kind]) segments.push({ kind, text: pending[kind] })
      pending[kind] = ""
    }
  }
  parts.forEach(({ value, added, removed }, index) => {
    const text = value.join("")
    // A space between two changed words joins them, so that a phrase is highlighted as one.
    const isInnerSpace = !added && !removed && !text.trim() && index > 0 && index < parts.length - 1
    if (removed || isInnerSpace) pending.removed += text
    if (added || isInnerSpace) pending.added += text
    if (added || removed || isInnerSpace) return
    appendPending()
    segments.push({ kind: "same", text })
  })
  appendPending()
  return segments
}

const OPENING_BRACKETS = "([【〈《〔"
const CLOSING_BRACKETS = ")]】〉》〕"

export interface SplitText {
  text: string
  notes: string[]
}

/** Moves each bracketed passage out of `line`. An unclosed bracket runs to the end of the line. */
export function extractParentheses(line: string): SplitText {
  const notes: string[] = []
  let text = ""
  let note = ""
  let depth = 0
  for (const character of line) {
    if (OPENING_BRACKETS.includes(character)) {
      if (depth > 0) note += character
      depth += 1
    } else if (!CLOSING_BRACKETS.includes(character)) {
      if (depth > 0) note += character
      else text += character
    } else if (depth > 1) {
      note += character
      depth -= 1
    } else {
      notes.push(note)
      text += " "
      note = ""
      depth = 0
    }
  }
  return {
    text: text.replace(/ +/g, " ").replace(/ ,/g, ",").trim(),
    notes: [...notes, note].map((passage) => passage.trim()).filter(Boolean),
  }
}

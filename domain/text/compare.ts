/** Orders by UTF-16 code unit, which is chronological for ISO dates and timestamps. */
export function compareCodeUnits(first: string, second: string): number {
  return Number(first > second) - Number(first < second)
}

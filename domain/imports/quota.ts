import { addCalendarDays, type CalendarDate } from "@/domain/dates/calendarDate"
import { LIMITS } from "@/domain/limits"

export interface ImportCount {
  /** `YYYY-MM`, or null before the first import. */
  importsMonth: string | null
  importsUsedThisMonth: number
}

export interface ImportQuota {
  remainingCount: number
  resetDate: CalendarDate
}

export const NO_IMPORTS: ImportCount = { importsMonth: null, importsUsedThisMonth: 0 }

export function getImportQuota(count: ImportCount, today: CalendarDate): ImportQuota {
  const { month, usedCount } = getCurrentUsage(count, today)
  return {
    remainingCount: Math.max(0, LIMITS.monthlyPhotoImportCount - usedCount),
    resetDate: `${addCalendarDays(`${month}-01`, 31).slice(0, 7)}-01`,
  }
}

/** Returns `count` after one more successful photo import. */
export function addImport(count: ImportCount, today: CalendarDate): ImportCount {
  const { month, usedCount } = getCurrentUsage(count, today)
  return { importsMonth: month, importsUsedThisMonth: usedCount + 1 }
}

// The stored month never moves backward, so setting the clock back restores no imports.
function getCurrentUsage(
  { importsMonth, importsUsedThisMonth }: ImportCount,
  today: CalendarDate,
): { month: string; usedCount: number } {
  const month = today.slice(0, 7)
  if (importsMonth === null || importsMonth < month) return { month, usedCount: 0 }
  return { month: importsMonth, usedCount: importsUsedThisMonth }
}

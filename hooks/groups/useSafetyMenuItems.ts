import { useTranslation } from "react-i18next"

import { useConfirmBlock } from "@/hooks/community/useConfirmBlock"
import type { MenuItem } from "@/hooks/useMenu"
import { useRootNavigation } from "@/hooks/useRootNavigation"

interface ReportTarget {
  targetType: "meal" | "message" | "user"
  targetId: string
}

interface Author {
  id: string
  displayName: string
}

/** Returns a function that lists the Report and Block entries for another member's content. */
export function useSafetyMenuItems(): (
  target: ReportTarget,
  author: Author,
) => [report: MenuItem, block: MenuItem] {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const confirmBlock = useConfirmBlock()
  return (target, author) => [
    {
      label: t(`groups.safety.report.${target.targetType}`, { name: author.displayName }),
      onSelect: () => navigation.navigate("Report", target),
    },
    {
      label: t("groups.safety.block", { name: author.displayName }),
      isDestructive: true,
      onSelect: () => confirmBlock(author),
    },
  ]
}

import type { Translation } from "../translation"

export const seasonal: Translation<"seasonal"> = {
  title: "旬の食材",
  inSeasonNow: "いまが旬",
  inSeasonIn: "{{month}}が旬",
  search: "食材を検索",

  results: "検索結果",
  filters: { now: "いまが旬", vegetable: "野菜", fruit: "果物", fish: "魚介", mushroom: "きのこ" },
  statuses: {
    inSeason: "いまが旬",
    outOfSeason: "旬ではありません",
    allYear: "通年",
    noData: "データなし",
  },
  monthRange: "{{start}}〜{{end}}",
  rangeSeparator: "、",
  everyMonth: "一年中出回ります",
  noRegionData: "この地域の旬のデータはありません",
  unknown: {
    title: "「{{name}}」のデータはありません",
    message: "一覧にない食材のため、旬かどうかはわかりません。",
  },
  region: "旬の地域",
  regionLabel: "旬の地域：{{region}}",
  regions: { northern: "アメリカ・ヨーロッパ", japan: "日本", southern: "南半球" },
  season: "旬の時期",
  preparation: "下ごしらえ",
  storage: "保存のコツ",
  recipes: "この食材を使うレシピ",
  noRecipes: "この食材を使うレシピはまだありません。",
  showMore: "もっと見る",
}

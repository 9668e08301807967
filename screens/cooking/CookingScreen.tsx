import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { CookingHeader } from "@/components/cooking/CookingHeader"
import { RecipePage } from "@/components/cooking/RecipePage"
import { ReplaceQuestion } from "@/components/cooking/ReplaceQuestion"
import { StepButtons } from "@/components/cooking/StepButtons"
import { TimerList } from "@/components/cooking/TimerList"
import { VoiceControl } from "@/components/cooking/VoiceControl"
import { EmptyState } from "@/components/EmptyState"
import { Screen } from "@/components/Screen"
import { useCookingControls } from "@/hooks/cooking/useCookingControls"
import { useRequestedRecipe } from "@/hooks/cooking/useRequestedRecipe"
import { useScreenAwake } from "@/hooks/useScreenAwake"
import { useDevice } from "@/hooks/useDevice"
import type { StackScreenProps } from "@/navigation/routes"
import { selectRecipe, useCookingStore } from "@/stores/cooking"
import { ThemeProvider } from "@/theme/ThemeProvider"

export function CookingScreen(props: StackScreenProps<"Cooking">): ReactElement {
  const { t } = useTranslation()
  const { Pager } = useDevice()
  const session = useCookingStore((state) => state.session)
  const activeRecipe = session.recipes[session.activeIndex]
  const { waitingRecipe, request, replace, cancel } = useRequestedRecipe(props, session)
  const { progress, reader, moveBy, runCommand } = useCookingControls(activeRecipe)
  useScreenAwake()

  const footer = (
    <>
      <TimerList />
      <VoiceControl isSpeaking={reader.isSpeaking} onCommand={runCommand} />
      {progress.source.recipe && <StepButtons progress={progress} onMove={moveBy} />}
    </>
  )
  const pages = activeRecipe ? (
    <Pager pageIndex={session.activeIndex} onPageChange={selectRecipe}>
      {session.recipes.map((recipe) => (
        <RecipePage key={recipe.recipeId} sessionRecipe={recipe} reader={reader} />
      ))}
    </Pager>
  ) : (
    <EmptyState
      illustration="pot"
      title={t("cooking.noRecipeTitle")}
      message={t("cooking.noRecipeMessage")}
    />
  )

  return (
    <ThemeProvider scheme="dark">
      <Screen
        layout="fixed"
        header={<CookingHeader session={session} onAddRecipe={request} />}
        footer={!waitingRecipe && footer}
      >
        {waitingRecipe ? (
          <ReplaceQuestion
            newTitle={waitingRecipe.title}
            openRecipes={session.recipes}
            onReplace={replace}
            onCancel={cancel}
          />
        ) : (
          pages
        )}
      </Screen>
    </ThemeProvider>
  )
}

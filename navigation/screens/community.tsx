import { ArchiveImportScreen } from "@/screens/archives/ArchiveImportScreen"
import { BackupScreen } from "@/screens/archives/BackupScreen"
import { ArrangementComparisonScreen } from "@/screens/community/ArrangementComparisonScreen"
import { ArrangementsScreen } from "@/screens/community/ArrangementsScreen"
import { BlockedUsersScreen } from "@/screens/community/BlockedUsersScreen"
import { ReportScreen } from "@/screens/community/ReportScreen"

import { Stack, TASK_SCREEN_OPTIONS } from "../navigators"

export const communityScreens = (
  <Stack.Group>
    <Stack.Screen name="Arrangements" component={ArrangementsScreen} />
    <Stack.Screen name="ArrangementComparison" component={ArrangementComparisonScreen} />
    <Stack.Screen name="Report" component={ReportScreen} options={TASK_SCREEN_OPTIONS} />
    <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
    <Stack.Screen name="ArchiveImport" component={ArchiveImportScreen} />
    <Stack.Screen name="Backup" component={BackupScreen} />
  </Stack.Group>
)

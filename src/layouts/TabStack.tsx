import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { SignInCodeScreen } from '../components/account/SignInCodeScreen';
import { SignInScreen } from '../components/account/SignInScreen';
import { CoilResultsScreen } from '../components/coils/CoilResultsScreen';
import { MultiCoilScreen } from '../components/coils/MultiCoilScreen';
import { EquipmentDetailScreen } from '../components/equipment/EquipmentDetailScreen';
import { EquipmentFormScreen } from '../components/equipment/EquipmentFormScreen';
import { CompareScreen } from '../components/history/CompareScreen';
import { HistoryScreen } from '../components/history/HistoryScreen';
import { NotesScreen } from '../components/history/NotesScreen';
import { ReadingSetDetailScreen } from '../components/history/ReadingSetDetailScreen';
import { LiveReadingsScreen } from '../components/live/LiveReadingsScreen';
import { ProbeDetailScreen } from '../components/probes/ProbeDetailScreen';
import { ProbesScreen } from '../components/probes/ProbesScreen';
import { PtScreen } from '../components/pt/PtScreen';
import { ReportComposerScreen } from '../components/reports/ReportComposerScreen';
import { ReportDetailScreen } from '../components/reports/ReportDetailScreen';
import { ReportPreviewScreen } from '../components/reports/ReportPreviewScreen';
import { ReportsScreen } from '../components/reports/ReportsScreen';
import { ChosenFaultScreen } from '../components/result/ChosenFaultScreen';
import { ResultScreen } from '../components/result/ResultScreen';
import { JobDetailScreen } from '../components/schedule/JobDetailScreen';
import { JobFormScreen } from '../components/schedule/JobFormScreen';
import { SettingsScreen } from '../components/settings/SettingsScreen';
import { DraftSetupScreen } from '../components/setup/DraftSetupScreen';
import { MeasureSetupScreen } from '../components/setup/MeasureSetupScreen';
import { SavedSetupScreen } from '../components/setup/SavedSetupScreen';
import { ShareCodeScreen } from '../components/sharing/ShareCodeScreen';
import { ShareViewerScreen } from '../components/sharing/ShareViewerScreen';
import { SiteDetailScreen } from '../components/sites/SiteDetailScreen';
import { SiteFormScreen } from '../components/sites/SiteFormScreen';
import { SyncIssuesScreen } from '../components/sync/SyncIssuesScreen';
import { VacuumScreen } from '../components/vacuum/VacuumScreen';
import { ReadingsScreen } from '../components/work/ReadingsScreen';
import { SiteSetupScreen } from '../components/work/SiteSetupScreen';
import { WorkScreen } from '../components/work/WorkScreen';
import { useAccount } from '../contexts/AccountContext';
import type { StackParamList } from '../hooks/app/useAppNavigation';

const Stack = createNativeStackNavigator<StackParamList>();

/** The stack of one tab. A change of account resets it, so no screen keeps another account's records. */
export function TabStack({ initialRouteName }: { initialRouteName: keyof StackParamList }): ReactElement {
  const { accountId } = useAccount();

  return (
    <Stack.Navigator initialRouteName={initialRouteName} screenOptions={{ headerShown: false }}>
      <Stack.Group navigationKey={accountId}>
        <Stack.Screen name="MeasureSetup" component={MeasureSetupScreen} />
        <Stack.Screen name="DraftSetup" component={DraftSetupScreen} />
        <Stack.Screen name="SavedSetup" component={SavedSetupScreen} />
        <Stack.Screen name="LiveReadings" component={LiveReadingsScreen} />
        <Stack.Screen name="MultiCoil" component={MultiCoilScreen} />
        <Stack.Screen name="CoilResults" component={CoilResultsScreen} />
        <Stack.Screen name="Vacuum" component={VacuumScreen} />
        <Stack.Screen name="Probes" component={ProbesScreen} />
        <Stack.Screen name="ProbeDetail" component={ProbeDetailScreen} />
        <Stack.Screen name="Result" component={ResultScreen} />
        <Stack.Screen name="ChosenFault" component={ChosenFaultScreen} />
        <Stack.Screen name="ShareCode" component={ShareCodeScreen} />
        <Stack.Screen name="ShareViewer" component={ShareViewerScreen} />
        <Stack.Screen name="Pt" component={PtScreen} />
        <Stack.Screen name="History" component={HistoryScreen} options={{ animation: 'none' }} />
        <Stack.Screen name="ReadingSetDetail" component={ReadingSetDetailScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="ReportComposer" component={ReportComposerScreen} />
        <Stack.Screen name="ReportDetail" component={ReportDetailScreen} />
        <Stack.Screen name="ReportPreview" component={ReportPreviewScreen} />
        <Stack.Screen name="Reports" component={ReportsScreen} />
        <Stack.Screen name="Notes" component={NotesScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="SyncIssues" component={SyncIssuesScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        <Stack.Screen name="Work" component={WorkScreen} />
        <Stack.Screen name="SiteForm" component={SiteFormScreen} />
        <Stack.Screen name="SiteDetail" component={SiteDetailScreen} />
        <Stack.Screen name="SiteSetup" component={SiteSetupScreen} />
        <Stack.Screen name="EquipmentDetail" component={EquipmentDetailScreen} />
        <Stack.Screen name="EquipmentForm" component={EquipmentFormScreen} />
        <Stack.Screen name="JobDetail" component={JobDetailScreen} />
        <Stack.Screen name="JobForm" component={JobFormScreen} />
        <Stack.Screen name="Readings" component={ReadingsScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}

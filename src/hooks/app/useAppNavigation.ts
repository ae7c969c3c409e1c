import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import {
  useNavigation,
  type CompositeNavigationProp,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReportDraft } from '../../services/reports/reportDrafts';
import type { NewJobOptions } from '../../services/schedule/jobForm';

/** Every tab has its own stack of these screens, so a screen opens inside the current tab. */
export type StackParamList = {
  MeasureSetup: undefined;
  DraftSetup: undefined;
  SavedSetup: { readingSetId: string };
  LiveReadings: { coilIndex: number };
  MultiCoil: undefined;
  CoilResults: { readingSetIds: string[] };
  Vacuum: undefined;
  Probes: { coilIndex: number };
  ProbeDetail: { probeId: string };
  Result: { readingSetId: string };
  ChosenFault: { readingSetId: string };
  ShareCode: undefined;
  ShareViewer: { token: string };
  Pt: undefined;
  History: undefined;
  ReadingSetDetail: { readingSetId: string };
  Compare: { readingSetId: string };
  Notes: { readingSetId: string };
  Reports: { siteId?: string };
  ReportComposer: { draftId: string; siteId?: string; initialDraft?: ReportDraft };
  ReportPreview: { draftId: string; draft: ReportDraft };
  ReportDetail: { reportId: string };
  Settings: undefined;
  SyncIssues: undefined;
  SignIn: undefined;
  SignInCode: { email: string };
  Work: undefined;
  SiteForm: { siteId: string } | undefined;
  SiteDetail: { siteId: string };
  SiteSetup: { siteId: string };
  EquipmentDetail: { equipmentId: string };
  EquipmentForm: { equipmentId: string } | { siteId: string };
  JobDetail: { jobId: string };
  JobForm: { jobId: string } | NewJobOptions;
  Readings: { filter: { siteId?: string; equipmentId?: string } };
};

type TabParams = NavigatorScreenParams<StackParamList> | undefined;

export type TabParamList = {
  MeasureTab: TabParams;
  PtTab: TabParams;
  HistoryTab: TabParams;
  WorkTab: TabParams;
  SettingsTab: TabParams;
};

export interface RouteProps<TName extends keyof StackParamList> {
  route: RouteProp<StackParamList, TName>;
}

export type AppNavigation = CompositeNavigationProp<
  NativeStackNavigationProp<StackParamList>,
  BottomTabNavigationProp<TabParamList>
>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

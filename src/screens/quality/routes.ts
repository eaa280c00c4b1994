import type { RouteDefinition } from '@/config/routes';
import { SECTION_PERMISSIONS } from '@/config/sections';
import { EVENT_PERMISSIONS } from '@/generated/rules';

import { QualityScreen } from './issues/QualityScreen';
import { FollowUpScreen } from './recall/FollowUpScreen';
import { RecallProgressScreen } from './recall/RecallProgressScreen';
import { RecallScreen } from './recall/RecallScreen';
import { StartRecallScreen } from './recall/StartRecallScreen';
import { ReportIssueScreen } from './report/ReportIssueScreen';

export const qualityRoutes: RouteDefinition[] = [
  { name: 'Quality', component: QualityScreen, permissions: SECTION_PERMISSIONS.Quality },
  { name: 'ReportIssue', component: ReportIssueScreen },
  { name: 'StartRecall', component: StartRecallScreen, permissions: SECTION_PERMISSIONS.Quality },
  { name: 'Recall', component: RecallScreen, permissions: EVENT_PERMISSIONS.recalled },
  { name: 'RecallProgress', component: RecallProgressScreen },
  { name: 'FollowUp', component: FollowUpScreen, permissions: ['trace_patient'] },
];

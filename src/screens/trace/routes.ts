import type { RouteDefinition } from '@/config/routes';

import { HistoryScreen } from './history/HistoryScreen';
import { LoadDetailScreen } from './load/LoadDetailScreen';
import { PackTraceScreen } from './pack/PackTraceScreen';
import { PatientTraceScreen } from './patient/PatientTraceScreen';
import { TraceScreen } from './TraceScreen';

export const traceRoutes: RouteDefinition[] = [
  { name: 'Trace', component: TraceScreen },
  { name: 'PackTrace', component: PackTraceScreen },
  { name: 'LoadDetail', component: LoadDetailScreen },
  { name: 'History', component: HistoryScreen },
  { name: 'PatientTrace', component: PatientTraceScreen, permissions: ['trace_patient'] },
];

import type { RouteDefinition } from '@/config/routes';

import { FinishLoadScreen } from './finish/FinishLoadScreen';
import { MachineTestScreen } from './machineTest/MachineTestScreen';
import { SterilizeScreen, WashScreen } from './station/StationScreen';

export const loadsRoutes: RouteDefinition[] = [
  { name: 'Wash', component: WashScreen, permissions: ['wash'] },
  { name: 'Sterilize', component: SterilizeScreen, permissions: ['sterilize'] },
  { name: 'FinishLoad', component: FinishLoadScreen, permissions: ['wash', 'sterilize'] },
  { name: 'MachineTest', component: MachineTestScreen, permissions: ['sterilize'] },
];

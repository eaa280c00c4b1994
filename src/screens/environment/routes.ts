import type { RouteDefinition } from '@/config/routes';

import { AlarmScreen } from './AlarmScreen';
import { AlarmsScreen } from './AlarmsScreen';
import { EnvironmentScreen } from './EnvironmentScreen';
import { GatewaysScreen } from './GatewaysScreen';
import { RoomFormScreen } from './RoomFormScreen';
import { RoomScreen } from './RoomScreen';

export const environmentRoutes: RouteDefinition[] = [
  { name: 'Environment', component: EnvironmentScreen, permissions: ['read_environment'] },
  { name: 'Room', component: RoomScreen, permissions: ['read_environment'] },
  { name: 'RoomForm', component: RoomFormScreen, permissions: ['manage_environment'] },
  { name: 'Gateways', component: GatewaysScreen, permissions: ['read_environment'] },
  { name: 'Alarms', component: AlarmsScreen },
  { name: 'Alarm', component: AlarmScreen },
];

import type { ComponentType } from 'react';

import type { EquipmentKind, Permission } from '@/generated/api';

/** Every screen and its parameters. */
export type RouteParams = {
  SignIn: undefined;
  Home: undefined;
  Sync: undefined;

  Collect: undefined;
  Count: undefined;
  Pack: undefined;
  Dispatch: undefined;
  Stock: undefined;

  Wash: undefined;
  Sterilize: undefined;
  FinishLoad: { loadId: string };
  MachineTest: { equipmentId: string };
  Programs: undefined;

  ReportUse: undefined;
  Trace: { barcode?: string } | undefined;
  LoadDetail: { loadId: string };

  Quality: undefined;
  IssueDetail: { issueId: string };
  ReportIssue: { packId?: string; loadId?: string; subjectName?: string } | undefined;
  RecallLoad: { loadId: string };
  RecallPack: { barcode: string };

  Equipment: undefined;
  EquipmentDetail: { equipmentId: string };
  EquipmentForm: { equipmentId?: string; kind?: EquipmentKind } | undefined;
  Environment: undefined;
  Alarms: { alarmId?: string } | undefined;

  Costs: undefined;
  Rates: undefined;
  Import: undefined;

  Admin: undefined;
  Departments: undefined;
  Materials: undefined;
  Templates: undefined;
  Account: undefined;
};

export type RouteName = keyof RouteParams;

export interface ScreenProps<Name extends RouteName> {
  route: { params: RouteParams[Name] };
}

/** A screen exists only for users who have one of its `permissions`. Without any, for everyone. */
export type RouteDefinition = {
  [Name in RouteName]: {
    name: Name;
    component: ComponentType<ScreenProps<Name>>;
    permissions?: readonly Permission[];
  };
}[RouteName];

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RouteParams {}
  }
}

import type { ComponentType } from 'react';

import type {
  DispatchOutcome,
  EquipmentKind,
  EquipmentRead,
  Permission,
  RoomRead,
} from '@/generated/api';

/** Every screen and its parameters. */
export type RouteParams = {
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
  MachineTest: { equipmentId: string; loadId?: string };
  Programs: undefined;

  ReportUse: undefined;
  Trace: undefined;
  PackTrace: { barcode: string };
  PatientTrace: { ref?: string | null; from?: string | null; to?: string | null };
  History: { tab?: 'loads' | 'packs'; equipmentId?: string } | undefined;
  LoadDetail: { loadId: string };

  Quality: { issueId?: string } | undefined;
  ReportIssue: { packId?: string; barcode?: string; loadId?: string } | undefined;
  Recall: { barcode: string } | { loadId: string } | { equipmentId: string; loadId?: string };
  RecallProgress: { issueId: string };
  StartRecall: undefined;
  FollowUp: { issueId: string };

  Equipment: undefined;
  EquipmentDetail: { equipmentId: string };
  EquipmentForm: { equipmentId?: string; kind?: EquipmentKind } | undefined;
  InspectionForm: { equipment: EquipmentRead };
  Environment: undefined;
  Room: { roomId: string };
  RoomForm: { room: RoomRead } | undefined;
  Gateways: undefined;
  Alarms: undefined;
  Alarm: { alarmId: string };

  Costs: { month?: string } | undefined;
  Statement: { departmentId: string; month: string };
  StatementDispatches: {
    departmentId: string;
    month: string;
    title: string;
    filter?: { templateId: string; name: string; rateCents: number } | { outcome: DispatchOutcome };
  };
  CostEntries: { month: string };
  CopyCosts: { month: string };
  Rates: { templateId?: string } | undefined;
  Import: { kind?: 'departments' | 'templates' } | undefined;

  Admin: undefined;
  Departments: undefined;
  Materials: undefined;
  Templates: undefined;
  TemplateForm: { templateId: string; isCopy?: boolean } | undefined;
  Users: undefined;
  CenterSettings: undefined;
  AuditLog: undefined;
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

import type { Permission } from '@/generated/api';

/** The entries of the rail and the tiles of Home. A user needs one of an entry's permissions. */
export const SECTION_PERMISSIONS = {
  Home: [],
  Collect: ['collect'],
  Count: ['count'],
  Wash: ['wash'],
  Pack: ['pack'],
  Sterilize: ['sterilize'],
  Dispatch: ['dispatch'],
  ReportUse: ['report_use'],
  Trace: [],
  Quality: ['manage_quality'],
  Equipment: ['read_equipment'],
  Environment: ['read_environment'],
  Costs: ['manage_costs'],
  Admin: ['administer'],
} as const satisfies Record<string, readonly Permission[]>;

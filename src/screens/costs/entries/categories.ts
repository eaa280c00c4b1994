import type { CostCategory } from '@/generated/api';
import type { IconName } from '@/theme/icons';

export const CATEGORY_ICONS: Record<CostCategory, IconName> = {
  labor: 'account-group-outline',
  consumable: 'package-variant',
  utilities: 'flash-outline',
  depreciation: 'trending-down',
  repair: 'wrench-outline',
  other: 'dots-horizontal',
};

export const CATEGORIES = Object.keys(CATEGORY_ICONS) as CostCategory[];

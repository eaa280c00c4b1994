import type { EquipmentKind } from '@/generated/api';
import { type Appearance, SECTION_APPEARANCES } from '@/theme/icons';

export const EQUIPMENT_KINDS: EquipmentKind[] = ['washer', 'sterilizer', 'sealer', 'other'];

export const KIND_APPEARANCES: Record<EquipmentKind, Appearance> = {
  washer: SECTION_APPEARANCES.Wash,
  sterilizer: SECTION_APPEARANCES.Sterilize,
  sealer: { icon: 'arrow-collapse-vertical', tone: 'indigo' },
  other: { icon: 'power-plug-outline', tone: 'neutral' },
};

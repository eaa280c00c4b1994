import type { ReactElement } from 'react';

import type { ScreenProps } from '@/config/routes';

import { BiologicalRecall } from './BiologicalRecall';
import { LoadRecall } from './LoadRecall';
import { PackRecall } from './PackRecall';

export function RecallScreen({ route: { params } }: ScreenProps<'Recall'>): ReactElement {
  if ('barcode' in params) return <PackRecall key={params.barcode} barcode={params.barcode} />;
  if ('equipmentId' in params) return <BiologicalRecall key={params.equipmentId} {...params} />;
  return <LoadRecall key={params.loadId} loadId={params.loadId} />;
}

import { useTranslation } from 'react-i18next';

import type { LoadRead } from '@/generated/api';
import { buildLoadStickers } from '@/lib/documents/loadStickers';
import { useDocuments } from '@/state/documents';
import { useFormatter } from '@/state/formatter';
import { useCollection } from '@/state/workingSet';

export function usePrintStickers(): (load: LoadRead) => Promise<void> {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const equipment = useCollection('equipment');
  const { printDocument } = useDocuments();
  return (load) => {
    const text = {
      machineName: equipment.get(load.equipmentId ?? '')?.name ?? '',
      cycle: t('loads.cycle', { number: load.cycleNo }),
      program: load.program,
      date: formatter.formatDateTime(load.startedAt),
    };
    return printDocument(buildLoadStickers(text, load.packCount));
  };
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetLine } from '@/domain/countSheet';

import { Text } from '../controls/Text';

/** The secondary line of an instrument: `details`, then how its quantity differs or is invalid. */
export function SheetLineDetails({
  line,
  details,
}: {
  line: SheetLine;
  details: string;
}): ReactElement {
  const { t } = useTranslation();
  const surplus = line.actual - line.item.qty;
  const difference = t(surplus < 0 ? 'count.missing' : 'count.extra', { count: Math.abs(surplus) });
  const problem = line.error ?? (surplus === 0 ? '' : difference);
  return (
    <>
      {details}
      {details && problem && ' · '}
      <Text variant="smallStrong" tone={line.error ? 'red' : 'amber'}>
        {problem}
      </Text>
    </>
  );
}

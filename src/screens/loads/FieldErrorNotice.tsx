import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/controls/Text';

/** Stands by a pinned main action, because the field with the error may be out of view. */
export function FieldErrorNotice({ errors }: { errors: object }): ReactElement | null {
  const { t } = useTranslation();
  if (Object.keys(errors).length === 0) return null;
  return (
    <Text variant="small" color="danger" align="center">
      {t('loads.checkFields')}
    </Text>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { MainAction } from '@/components/controls/MainAction';
import { Banner } from '@/components/feedback/Banner';
import { Stack } from '@/components/layout/Stack';

import type { RecordSaving } from './useRecordForm';

interface SaveActionProps {
  label: string;
  saving: RecordSaving;
}

/** The saving button of a record's form. After a conflict it asks whose version to keep. */
export function SaveAction({ label, saving }: SaveActionProps): ReactElement {
  const { t } = useTranslation();
  if (!saving.hasConflict) {
    return <MainAction label={label} mutation={saving} onPress={saving.saveRecord} />;
  }
  return (
    <Stack gap="sm">
      <Banner
        tone="amber"
        title={t('admin.conflict.title')}
        message={t('admin.conflict.message')}
      />
      <Button
        variant="primary"
        label={t('admin.conflict.load')}
        onPress={saving.loadStoredValues}
      />
      <Button label={t('admin.conflict.overwrite')} onPress={saving.overwriteRecord} />
    </Stack>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import { Icon } from '@/components/controls/Icon';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Card, CardHeader } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { usePermission } from '@/security/useSession';
import { useActiveRecords, useCollection, usePacks } from '@/state/workingSet';
import { spacing } from '@/theme/tokens';

const STEP_ICONS = [
  'numeric-1-circle-outline',
  'numeric-2-circle-outline',
  'numeric-3-circle-outline',
  'numeric-4-circle-outline',
  'numeric-5-circle-outline',
  'numeric-6-circle-outline',
] as const;

/** Leads the administrator of a center without packs to its first one. */
export function SetupChecklist(): ReactElement | null {
  const isAdmin = usePermission('administer');
  const hasPacks = usePacks().byBarcode.size > 0;
  return isAdmin && !hasPacks ? <SetupSteps /> : null;
}

function SetupSteps(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const machineKinds = useActiveRecords('equipment').map(({ kind }) => kind);
  const steps = [
    { page: 'Departments', isDone: useActiveRecords('departments').length > 0 },
    { page: 'Materials', isDone: useActiveRecords('materials').length > 0 },
    { page: 'Templates', isDone: useActiveRecords('templates').length > 0 },
    {
      page: 'Equipment',
      isDone: machineKinds.includes('washer') && machineKinds.includes('sterilizer'),
    },
    { page: 'Users', isDone: useCollection('staff').size > 1 },
    { page: 'Pack', isDone: false },
  ] as const;
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  const nextIndex = steps.findIndex(({ isDone }) => !isDone);
  return (
    <Card isFlush>
      <CardHeader
        title={t('admin.setup.title')}
        badge={
          <Chip
            tone="indigo"
            label={t('admin.setup.progress', { doneCount, total: steps.length })}
          />
        }
      />
      <ProgressBar fraction={doneCount / steps.length} tone="green" style={styles.progress} />
      {steps.map(({ page, isDone }, index) => (
        <ListRow
          key={page}
          title={t(`admin.setup.step.${page}`)}
          subtitle={isDone ? t('admin.setup.done') : t(`admin.setup.hint.${page}`)}
          leading={
            <Icon
              name={isDone ? 'check-circle' : (STEP_ICONS[index] ?? 'circle-outline')}
              size={28}
              tone={isDone ? 'green' : index === nextIndex ? 'blue' : undefined}
            />
          }
          tone={index === nextIndex ? 'blue' : undefined}
          hasChevron
          onPress={() => navigation.navigate(page)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
});

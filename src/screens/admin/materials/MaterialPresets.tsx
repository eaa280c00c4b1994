import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Icon } from '@/components/controls/Icon';
import { Text } from '@/components/controls/Text';
import { Banner } from '@/components/feedback/Banner';
import { ListRow } from '@/components/layout/ListRow';
import { Stack } from '@/components/layout/Stack';
import type { MaterialInput } from '@/generated/api';
import { describeError } from '@/lib/api/errors';
import { useSession } from '@/security/useSession';
import { useServerMutation } from '@/state/mutations';
import { useCollection } from '@/state/workingSet';
import { spacing } from '@/theme/tokens';

const PRESETS = [
  { key: 'cotton', shelfLifeDays: 14 },
  { key: 'paperBag', shelfLifeDays: 30 },
  { key: 'crepePaper', shelfLifeDays: 180 },
  { key: 'nonWoven', shelfLifeDays: 180 },
  { key: 'pouch', shelfLifeDays: 180 },
  { key: 'container', shelfLifeDays: 180 },
] as const;

/** Names are in the center's language, because they go on its labels. */
export function MaterialPresets(): ReactElement {
  const { t } = useTranslation();
  const { language } = useSession().user.center;
  const materials = useCollection('materials');
  const usedNames = new Set([...materials.values()].map(({ name }) => name.toLowerCase()));
  return (
    <>
      <Stack gap="xs">
        <Text variant="heading" role="heading">
          {t('admin.materials.presets')}
        </Text>
        <Text variant="small">{t('admin.materials.presetsHint')}</Text>
      </Stack>
      <View style={styles.rows}>
        {PRESETS.map(({ key, shelfLifeDays }) => {
          const name = t(`admin.materials.preset.${key}`, { lng: language });
          const isAdded = usedNames.has(name.toLowerCase());
          return <PresetRow key={key} material={{ name, shelfLifeDays }} isAdded={isAdded} />;
        })}
      </View>
    </>
  );
}

function PresetRow(props: { material: MaterialInput; isAdded: boolean }): ReactElement {
  const { material, isAdded } = props;
  const { t } = useTranslation();
  const mutation = useServerMutation((_, api) => api.post('/materials', { body: material }));
  const icon = isAdded ? (
    <Icon name="check-circle" tone="green" />
  ) : (
    <Icon name="plus-circle-outline" color="link" />
  );
  return (
    <>
      <ListRow
        title={material.name}
        subtitle={
          isAdded ? t('admin.materials.added') : t('common.days', { count: material.shelfLifeDays })
        }
        trailing={mutation.isPending ? <ActivityIndicator size={20} /> : icon}
        onPress={isAdded ? undefined : () => mutation.mutate()}
      />
      {mutation.error && (
        <View style={styles.error}>
          <Banner tone="red" message={describeError(mutation.error)} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rows: { margin: -spacing.lg, marginTop: 0 },
  error: { padding: spacing.md, paddingTop: 0 },
});

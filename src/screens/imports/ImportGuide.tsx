import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import { Text } from '@/components/controls/Text';
import { ListRow } from '@/components/layout/ListRow';
import type { ImportKind } from '@/generated/api';
import { spacing } from '@/theme/tokens';

const GUIDE_COLUMNS = {
  departments: ['departmentName', 'departmentCode', 'externalClient'],
  templates: ['setName', 'item', 'quantity', 'setCode', 'material', 'rate', 'otherColumns'],
} as const;
const REQUIRED_COLUMNS = ['departmentName', 'setName', 'item', 'quantity'];

/** The columns of a workbook, shown until a file is chosen. */
export function ImportGuide({ kind }: { kind: ImportKind }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView>
      <Text variant="small" style={styles.layoutHint}>
        {t(`imports.guide.${kind}`)}
      </Text>
      {GUIDE_COLUMNS[kind].map((column) => (
        <ListRow
          key={column}
          title={t(`imports.guide.${column}.title`)}
          subtitle={t(`imports.guide.${column}.hint`)}
          trailing={
            REQUIRED_COLUMNS.includes(column) && (
              <Chip tone="indigo" label={t('imports.guide.required')} />
            )
          }
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  layoutHint: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});

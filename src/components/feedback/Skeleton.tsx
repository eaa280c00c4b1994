import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Row, Stack } from '../layout/Stack';

export function Skeleton({ rowCount = 6 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  const fill = { backgroundColor: useTheme().colors.divider };
  return (
    <Stack gap="xl" role="progressbar" aria-label={t('common.loading')} style={styles.container}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index}>
          <View style={[styles.tile, fill]} />
          <Stack gap="sm" isFlexible>
            <View style={[styles.line, fill, { width: index % 2 ? '45%' : '60%' }]} />
            <View style={[styles.line, fill, { width: index % 2 ? '70%' : '35%' }]} />
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { padding: spacing.xl },
  tile: { width: 40, height: 40, borderRadius: radius.control },
  line: { height: 12, borderRadius: radius.pill },
});

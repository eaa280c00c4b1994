import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { IconTile } from '@/components/controls/Icon';
import { Text } from '@/components/controls/Text';
import { Stack } from '@/components/layout/Stack';
import { radius, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface ImportProgressProps {
  uploadFraction: number;
  /** What the server does once the upload is complete. */
  serverStep: string;
}

export function ImportProgress({ uploadFraction, serverStep }: ImportProgressProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isUploading = uploadFraction < 1;
  const percent = Math.floor(uploadFraction * 100);
  return (
    <Stack role="status" style={styles.container}>
      <IconTile icon="file-excel-outline" tone="indigo" size={56} />
      <Text variant="bodyStrong" align="center">
        {isUploading ? t('imports.uploading', { percent }) : serverStep}
      </Text>
      <View style={styles.track}>
        <ProgressBar
          progress={uploadFraction}
          indeterminate={!isUploading}
          color={colors.selection}
          style={[styles.bar, { backgroundColor: colors.divider }]}
        />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  track: { width: '100%', maxWidth: 320, height: 8 },
  bar: { height: 8, borderRadius: radius.pill },
});

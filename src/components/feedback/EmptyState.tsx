import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { spacing } from '@/theme/tokens';

import { Button } from '../controls/Button';
import { IconTile } from '../controls/Icon';
import { Text } from '../controls/Text';
import { Stack } from '../layout/Stack';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** What to do first. */
  message?: string;
  action?: { label: string; onPress(): void } | false;
}

export function EmptyState({
  icon,
  tone = 'indigo',
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <Stack gap="md" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={56} />
      <Stack gap="xs" style={styles.texts}>
        <Text variant="bodyStrong" align="center">
          {title}
        </Text>
        {message ? (
          <Text variant="small" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && <Button {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  texts: { maxWidth: 360 },
});

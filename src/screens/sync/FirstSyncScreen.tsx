import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/controls/Button';
import { Logo } from '@/components/controls/Logo';
import { Text } from '@/components/controls/Text';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Row, Stack } from '@/components/layout/Stack';
import { describeErrorCode } from '@/lib/api/errors';
import { useSession, useSessionManager } from '@/security/useSession';
import { spacing } from '@/theme/tokens';

export function FirstSyncScreen(): ReactElement {
  const { t } = useTranslation();
  const { engine } = useSession();
  const manager = useSessionManager();
  const errorCode = useStore(engine.status, (status) => status.errorCode);
  const { receivedCount, totalCount } = useStore(
    engine.workingSet.store,
    (state) => state.position,
  );
  const progress = { received: Math.min(receivedCount, totalCount), total: totalCount };
  return (
    <Stack isFlexible style={styles.screen}>
      <Logo size={56} />
      <Text variant="heading" align="center">
        {t('common.connection.firstSync')}
      </Text>
      <ProgressBar fraction={receivedCount / totalCount} style={styles.progress} />
      {totalCount > 0 && (
        <Text variant="small">{t('common.connection.firstSyncProgress', progress)}</Text>
      )}
      {errorCode !== null && (
        <>
          <Text align="center">
            {errorCode === 'unreachable'
              ? t('common.connection.firstSyncPaused')
              : describeErrorCode(errorCode)}
          </Text>
          <Row>
            <Button label={t('common.connection.signOut')} onPress={() => manager.signOut()} />
            <Button
              variant="primary"
              label={t('common.retry')}
              onPress={() => engine.requestSync()}
            />
          </Row>
        </>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  screen: { alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  progress: { width: 240 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RecallScope } from '@/generated/api';
import type { Tone } from '@/theme/colors';
import { radius, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { RecallLoadList } from './RecallLoadList';
import { useRecallNames } from './useRecallNames';
import { Text } from '../controls/Text';
import { DetailRow } from '../layout/Card';
import { Row, Stack } from '../layout/Stack';

function CountTile(props: { label: string; count: number; tone: Tone }): ReactElement {
  const tone = props.count > 0 ? props.tone : 'neutral';
  return (
    <View accessible style={[styles.tile, { backgroundColor: useTheme().tones[tone].fill }]}>
      <Text variant="figure" tone={tone}>
        {props.count}
      </Text>
      <Text variant="small" tone={tone}>
        {props.label}
      </Text>
    </View>
  );
}

/** What a recall would reach, shown before it is confirmed. It goes inside a card or a dialog. */
export function RecallScopeSummary({ scope }: { scope: RecallScope }): ReactElement {
  const { t } = useTranslation();
  const { getLocationName } = useRecallNames();
  return (
    <Stack>
      <Row gap="sm" align="stretch" isWrapping>
        <CountTile tone="red" label={t('recall.scope.recalled')} count={scope.recalledPackCount} />
        {scope.quarantinedPackCount > 0 && (
          <CountTile
            tone="red"
            label={t('recall.scope.quarantined')}
            count={scope.quarantinedPackCount}
          />
        )}
        <CountTile tone="amber" label={t('recall.scope.used')} count={scope.usedPackCount} />
        <CountTile
          tone="amber"
          label={t('recall.scope.returned')}
          count={scope.returnedPackCount}
        />
      </Row>
      {scope.usedPackCount > 0 && (
        <Text variant="small" color="text">
          {t('recall.scope.followUp', { count: scope.usedPackCount })}
        </Text>
      )}
      {scope.locations.length > 0 && (
        <Stack gap="sm">
          <Text variant="overline">{t('recall.scope.locations')}</Text>
          {scope.locations.map(({ deptId, packCount }) => (
            <DetailRow key={deptId} label={getLocationName(deptId)}>
              {t('common.packCount', { count: packCount })}
            </DetailRow>
          ))}
        </Stack>
      )}
      {scope.loads.length > 0 && <RecallLoadList loads={scope.loads} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: 128, padding: spacing.md, borderRadius: radius.control },
});

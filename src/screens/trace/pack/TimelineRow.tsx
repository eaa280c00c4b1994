import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import { Icon } from '@/components/controls/Icon';
import { Text } from '@/components/controls/Text';
import { Touchable } from '@/components/controls/Touchable';
import { Row } from '@/components/layout/Stack';
import { joinDetails } from '@/domain/formatter';
import { formatLoadName } from '@/domain/loadText';
import { usePermission } from '@/security/useSession';
import { useFormatter } from '@/state/formatter';
import { radius, spacing } from '@/theme/tokens';
import { useIsWide, useTheme } from '@/theme/useTheme';

import { listCorrectionKinds } from './correctionSchema';
import type { TimelineEntry } from '../timelineEntries';
import { useTraceLinks } from '../useTraceLinks';

const MARK_TONES = { refused: 'amber', corrected: 'indigo', void: 'neutral' } as const;

interface TimelineRowProps {
  entry: TimelineEntry;
  isLast: boolean;
  onOpen(): void;
}

/** The whole row is the touch target. Its words in the link color say what it opens. */
export function TimelineRow({ entry, isLast, onOpen }: TimelineRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const isWide = useIsWide();
  const time = useFormatter().formatDateTime(entry.at);
  const { openLoad } = useTraceLinks();
  const canCorrect = usePermission('manage_quality') && listCorrectionKinds(entry).length > 0;
  const { appearance, load, mark, media } = entry;
  const photoCount = media.filter(({ kind }) => kind === 'photo').length;
  const recordingCount = media.length - photoCount;
  const linkText = joinDetails(
    load && formatLoadName(load),
    Boolean(entry.lines?.length) && t('trace.entry.lines'),
    entry.signature && t('common.signature'),
    photoCount > 0 && t('trace.entry.photos', { count: photoCount }),
    recordingCount > 0 && t('trace.entry.recordings', { count: recordingCount }),
    canCorrect && t('trace.correction.link'),
  );
  return (
    <View role="listitem">
      <Touchable onPress={load ? () => openLoad(load.id) : onOpen} style={styles.row}>
        <View style={styles.rail}>
          <View style={[styles.marker, { backgroundColor: tones[appearance.tone].fill }]}>
            <Icon name={appearance.icon} tone={appearance.tone} size={20} />
          </View>
          {!isLast && <View style={[styles.connector, { backgroundColor: colors.divider }]} />}
        </View>
        <View style={[styles.texts, !isLast && styles.beforeNext]}>
          <Row align="flex-start">
            <Row gap="sm" isWrapping isFlexible style={styles.titleRow}>
              <Text variant="bodyStrong" style={[styles.title, mark === 'void' && styles.void]}>
                {entry.title}
              </Text>
              {mark && <Chip tone={MARK_TONES[mark]} label={t(`trace.entry.mark.${mark}`)} />}
            </Row>
            {isWide && <Text variant="small">{time}</Text>}
          </Row>
          {!isWide && <Text variant="small">{time}</Text>}
          <Text variant="small">
            {joinDetails(entry.operator, entry.details)}
            {linkText && (isWide ? ' · ' : '\n')}
            <Text variant="smallStrong" color="link">
              {linkText}
            </Text>
          </Text>
          {entry.notes.map((note, index) => (
            <Text key={index} variant="small" color="text">
              {note}
            </Text>
          ))}
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  marker: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  connector: { flex: 1, width: 2 },
  texts: { flex: 1 },
  beforeNext: { paddingBottom: spacing.lg },
  titleRow: { rowGap: 0 },
  title: { flexShrink: 1 },
  void: { textDecorationLine: 'line-through' },
});

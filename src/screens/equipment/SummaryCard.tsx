import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { IconTile } from '@/components/controls/Icon';
import { Text } from '@/components/controls/Text';
import { EquipmentStateChip } from '@/components/equipment/EquipmentStateChip';
import { Card } from '@/components/layout/Card';
import { Row, Stack } from '@/components/layout/Stack';
import { joinDetails } from '@/domain/formatter';
import type { EquipmentRead } from '@/generated/api';
import { usePermission } from '@/security/useSession';
import { useFormatter } from '@/state/formatter';
import { radius, spacing } from '@/theme/tokens';
import { useIsWide, useTheme } from '@/theme/useTheme';

import { KIND_APPEARANCES } from './kinds';
import { ReturnToServiceDialog, TakeOutDialog } from './serviceDialogs';

export function SummaryCard({ equipment }: { equipment: EquipmentRead }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const canManage = usePermission('manage_equipment');
  const { kind, serial } = equipment;
  return (
    <Card>
      <Row isWrapping>
        <IconTile {...KIND_APPEARANCES[kind]} size={48} />
        <Stack gap="none" style={styles.titles}>
          <Text variant="title" role="heading">
            {equipment.name}
          </Text>
          <Text variant="small">
            {joinDetails(t(`equipment.kind.${kind}`), serial && t('equipment.serial', { serial }))}
          </Text>
        </Stack>
        <EquipmentStateChip equipment={equipment} />
      </Row>
      <Row gap="xs" align="stretch" isWrapping>
        {(kind === 'washer' || kind === 'sterilizer') && (
          <Figure
            label={t('equipment.figures.cycles')}
            value={formatter.formatNumber(equipment.cycleCount)}
          />
        )}
        <Figure
          label={t('equipment.figures.last')}
          value={formatter.formatDate(equipment.lastMaintAt)}
        />
        <Figure
          label={t('equipment.figures.interval')}
          value={t('common.days', { count: equipment.maintIntervalDays })}
        />
      </Row>
      {canManage && <ServiceActions equipment={equipment} />}
    </Card>
  );
}

function Figure({ label, value }: { label: string; value: string }): ReactElement {
  const { colors } = useTheme();
  const isWide = useIsWide();
  return (
    <Stack
      gap="none"
      style={[
        styles.figure,
        { padding: isWide ? spacing.md : spacing.sm, backgroundColor: colors.panel },
      ]}
    >
      <Text variant="small">{label}</Text>
      <Text variant="heading" color="heading">
        {value}
      </Text>
    </Stack>
  );
}

function ServiceActions({ equipment }: { equipment: EquipmentRead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [dialog, setDialog] = useState<'takeOut' | 'return' | null>(null);
  const isTakenOut = equipment.outOfServiceNote !== null;
  const dialogProps = { equipment, onClose: () => setDialog(null) };
  return (
    <Row gap="sm" isWrapping>
      <Button
        icon="pencil-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('EquipmentForm', { equipmentId: equipment.id })}
        style={styles.action}
      />
      {equipment.active && (
        <Button
          icon={isTakenOut ? 'play-circle-outline' : 'cancel'}
          label={t(isTakenOut ? 'equipment.service.return' : 'equipment.service.takeOut')}
          isDisabled={isTakenOut && equipment.biologicalPassesNeeded > 0}
          onPress={() => setDialog(isTakenOut ? 'return' : 'takeOut')}
          style={styles.action}
        />
      )}
      {dialog === 'takeOut' && <TakeOutDialog {...dialogProps} />}
      {dialog === 'return' && <ReturnToServiceDialog {...dialogProps} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  figure: { flexGrow: 1, borderRadius: radius.control },
  action: { flexGrow: 1 },
});

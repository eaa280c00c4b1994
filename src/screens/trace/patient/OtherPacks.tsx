import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Card, CardHeader } from '@/components/layout/Card';
import { PickerDialog } from '@/components/layout/PickerDialog';
import { formatLoadName } from '@/domain/loadText';
import type { PackSummary, TracedLoad } from '@/generated/api';
import { spacing } from '@/theme/tokens';

import { PackSummaryRow } from '../rows';
import { useTraceLinks } from '../useTraceLinks';

interface OtherPacksProps {
  load: TracedLoad;
  packs: PackSummary[];
}

export function OtherPacksPane({ load, packs }: OtherPacksProps): ReactElement {
  const { t } = useTranslation();
  const { openLoad } = useTraceLinks();
  return (
    <Card isFlush style={styles.pane}>
      <CardHeader title={t('trace.patient.otherPacksTitle')} subtitle={formatLoadName(load)} />
      <View style={styles.list}>
        <FlashList
          key={load.id}
          data={packs}
          keyExtractor={(pack) => pack.barcode}
          renderItem={({ item }) => <PackSummaryRow pack={item} />}
          ListEmptyComponent={
            <EmptyState icon="package-variant-closed" title={t('trace.patient.noOtherPacks')} />
          }
        />
      </View>
      <Button
        label={t('trace.pack.openLoad')}
        onPress={() => openLoad(load.id)}
        style={styles.button}
      />
    </Card>
  );
}

export function OtherPacksDialog(props: OtherPacksProps & { onClose(): void }): ReactElement {
  const { load, packs, onClose } = props;
  const { t } = useTranslation();
  const { openLoad } = useTraceLinks();

  function openLoadDetail(): void {
    onClose();
    openLoad(load.id);
  }

  return (
    <PickerDialog
      title={formatLoadName(load)}
      emptyTitle={t('trace.patient.noOtherPacks')}
      items={packs}
      getKey={(pack) => pack.barcode}
      getSearchText={(pack) => `${pack.name} ${pack.barcode} ${pack.deptName ?? ''}`}
      renderItem={(pack) => <PackSummaryRow pack={pack} onOpen={onClose} />}
      onClose={onClose}
      footer={<Button label={t('trace.pack.openLoad')} onPress={openLoadDetail} />}
    />
  );
}

const styles = StyleSheet.create({
  pane: { width: '42%' },
  list: { flex: 1 },
  button: { margin: spacing.lg },
});

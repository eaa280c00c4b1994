import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/controls/Button';
import { Icon } from '@/components/controls/Icon';
import { MainAction } from '@/components/controls/MainAction';
import { EmptyState } from '@/components/feedback/EmptyState';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { FormDateField, FormTextField } from '@/components/forms/FormFields';
import { ListLayout } from '@/components/layout/ListLayout';
import { Screen } from '@/components/layout/Screen';
import { Row } from '@/components/layout/Stack';
import { PackRow } from '@/components/packs/PackRow';
import { ScannedPackRow, ScannedPacksHeader } from '@/components/packs/ScannedPacks';
import { ScanField } from '@/components/scanning/ScanField';
import type { PackRead } from '@/generated/api';
import { useFormatter } from '@/state/formatter';
import { useDepartmentName } from '@/state/workingSet';
import { spacing, typography } from '@/theme/tokens';

import { type ReportUse, useReportUse } from './useReportUse';
import type { ConfirmedPack, UsedPacks } from './useUsedPacks';

export function ReportUseScreen(): ReactElement {
  const { t } = useTranslation();
  const getDepartmentName = useDepartmentName();
  const report = useReportUse();
  const { packs, isScanningPatient } = report;
  const count = packs.barcodes.length;
  return (
    <Screen title={t('terms.section.ReportUse')} subtitle={t('reportUse.subtitle')}>
      <ListLayout<ConfirmedPack | PackRead>
        top={
          <ScanField
            placeholder={isScanningPatient ? t('reportUse.patientPrompt') : undefined}
            acceptsText={isScanningPatient}
            onScan={report.scanCode}
            feedback={packs.list.feedback}
            hasSeparateAction
          />
        }
        header={
          <ScannedPacksHeader
            list={{ ...packs.list, scanCode: packs.scanCode }}
            title={t('reportUse.listTitle')}
            countLabel={t('common.packCount', { count })}
            getDetails={(pack) => getDepartmentName(pack.deptId)}
          />
        }
        items={[...packs.confirmedPacks, ...packs.list.packs]}
        getKey={(pack) => pack.barcode}
        renderItem={(pack) => <UsedPackRow packs={packs} pack={pack} />}
        empty={
          <EmptyState
            icon="barcode-scan"
            tone="green"
            title={t('reportUse.empty')}
            message={t('reportUse.emptyHint')}
          />
        }
        leadingForm={<ProcedureFields report={report} />}
        footer={
          <MainAction
            mutation={report.save}
            label={count > 0 ? t('reportUse.submit', { count }) : t('reportUse.submitEmpty')}
            isDisabled={count === 0}
            onPress={report.submitReport}
          />
        }
      />
      <DiscardGuard hasChanges={report.hasPatient} />
    </Screen>
  );
}

interface UsedPackRowProps {
  packs: UsedPacks;
  pack: ConfirmedPack | PackRead;
}

function UsedPackRow({ packs, pack }: UsedPackRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (!('reason' in pack)) {
    const date = pack.expiresAt && formatter.formatDate(pack.expiresAt);
    return (
      <ScannedPackRow list={packs.list} pack={pack} details={t('reportUse.expiresOn', { date })} />
    );
  }
  const tone = pack.reason === 'undispatched' || pack.reason === 'returned' ? 'amber' : 'red';
  return (
    <PackRow
      pack={pack}
      tone={tone}
      leading={<Icon name="alert" tone={tone} />}
      details={t(`reportUse.row.${pack.reason}`)}
      action={
        <IconButton
          icon="close"
          color="muted"
          label={t('common.remove', { name: pack.name })}
          onPress={() => packs.removeConfirmedPack(pack.barcode)}
        />
      }
    />
  );
}

function ProcedureFields({ report }: { report: ReportUse }): ReactElement {
  const { t } = useTranslation();
  const { control, isScanningPatient } = report;
  return (
    <>
      <Row gap="sm" align="flex-start">
        <FormTextField
          control={control}
          name="patientRef"
          label={t('trace.patient.ref')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          style={styles.patientField}
        />
        <IconButton
          isOutlined
          icon={isScanningPatient ? 'close' : 'barcode-scan'}
          color="link"
          label={t(isScanningPatient ? 'reportUse.cancelScanPatient' : 'reportUse.scanPatient')}
          onPress={report.toggleScanningPatient}
          style={styles.besideInput}
        />
      </Row>
      <Row gap="sm" align="flex-start" isWrapping>
        <FormDateField
          control={control}
          name="procedureDate"
          label={t('reportUse.procedureDate')}
          style={styles.date}
        />
        <FormTextField
          control={control}
          name="theatre"
          label={t('reportUse.theatre')}
          style={styles.theatre}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  patientField: { flex: 1 },
  besideInput: { marginTop: typography.small.lineHeight + spacing.xs },
  date: { flexGrow: 1, flexBasis: 160 },
  theatre: { flexGrow: 1, flexBasis: 150 },
});

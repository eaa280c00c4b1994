import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import { Text } from '@/components/controls/Text';
import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { CachedNotice, QueryPlaceholder } from '@/components/feedback/QueryState';
import { CardHeader } from '@/components/layout/Card';
import { HeaderAction } from '@/components/layout/HeaderAction';
import { ListLayout } from '@/components/layout/ListLayout';
import { Screen } from '@/components/layout/Screen';
import { Stack } from '@/components/layout/Stack';
import { PackRow } from '@/components/packs/PackRow';
import { useRecallNames } from '@/components/recall/useRecallNames';
import type { ScreenProps } from '@/config/routes';
import { joinDetails } from '@/domain/formatter';
import { formatIssueTitle } from '@/domain/issues';
import type { FollowUpPatient } from '@/generated/api';
import { useFormatter } from '@/state/formatter';
import { useSyncSummary } from '@/state/syncStatus';

import { formatPatientDepartment } from './followUpReport';
import { GroupHeader } from './GroupHeader';
import { RetrievalSummary } from './RetrievalSummary';
import { useFollowUp } from './useFollowUp';

function PatientRows({ patient }: { patient: FollowUpPatient }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const names = useRecallNames();
  return (
    <View>
      <GroupHeader title={patient.patientRef}>
        <View style={{ flexShrink: 1 }}>
          <Chip tone="indigo" label={formatPatientDepartment(patient.deptId, names)} />
        </View>
      </GroupHeader>
      {patient.uses.map((use) => (
        <PackRow
          key={use.id}
          pack={{ ...use, name: use.packName ?? t('recall.followUp.unknownPack') }}
          details={joinDetails(
            formatter.formatDate(use.procedureDate),
            use.theatre,
            use.isRefused && t('recall.followUp.refusedUse'),
          )}
          hasChevron
          onPress={() => navigation.navigate('PackTrace', { barcode: use.barcode })}
        />
      ))}
    </View>
  );
}

export function FollowUpScreen({ route }: ScreenProps<'FollowUp'>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { isOffline } = useSyncSummary();
  const { content, query, isExporting, exportPdf } = useFollowUp(route.params.issueId);
  if (!content) {
    return (
      <Screen title={t('recall.followUp.title')}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }
  const { issue, progress, patients } = content;
  const notReportedCount = progress?.useNotReportedCount ?? 0;
  return (
    <Screen
      title={t('recall.followUp.title')}
      subtitle={joinDetails(formatIssueTitle(issue), formatter.formatDate(issue.createdAt))}
      actions={
        <HeaderAction
          icon="file-pdf-box"
          label={t('common.exportPdf')}
          isBusy={isExporting}
          onPress={exportPdf}
        />
      }
    >
      <ListLayout
        top={
          (isOffline || query.isError || notReportedCount > 0) && (
            <>
              <CachedNotice query={query} />
              {notReportedCount > 0 && (
                <Banner
                  tone="amber"
                  title={t('recall.followUp.notReported', { count: notReportedCount })}
                  message={t('recall.followUp.notReportedHint')}
                />
              )}
            </>
          )
        }
        header={
          <CardHeader
            title={t('recall.followUp.patients', { count: patients.length })}
            subtitle={t('recall.followUp.audited')}
          />
        }
        form={
          <>
            <Stack gap="xs">
              <Text variant="heading">{formatIssueTitle(issue)}</Text>
              {issue.description ? <Text>{issue.description}</Text> : null}
            </Stack>
            {progress && <RetrievalSummary progress={progress} />}
          </>
        }
        items={patients}
        getKey={({ patientRef, deptId }) => `${deptId}|${patientRef}`}
        renderItem={(patient) => <PatientRows patient={patient} />}
        empty={
          <EmptyState
            icon="account-check-outline"
            title={t('recall.followUp.none')}
            message={t('recall.followUp.noneHint')}
          />
        }
      />
    </Screen>
  );
}

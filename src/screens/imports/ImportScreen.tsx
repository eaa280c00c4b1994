import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Chip } from '@/components/controls/Chip';
import { Icon } from '@/components/controls/Icon';
import { MainAction } from '@/components/controls/MainAction';
import { EmptyState } from '@/components/feedback/EmptyState';
import { CardHeader } from '@/components/layout/Card';
import { ListLayout } from '@/components/layout/ListLayout';
import { ListRow } from '@/components/layout/ListRow';
import { Screen } from '@/components/layout/Screen';
import type { ScreenProps } from '@/config/routes';
import { joinDetails } from '@/domain/formatter';
import type { ImportChange, ImportPreview, ImportProblem } from '@/generated/api';
import { describeError, toAppError } from '@/lib/api/errors';
import { useFormatter } from '@/state/formatter';

import { ImportForm } from './ImportForm';
import { ImportGuide } from './ImportGuide';
import { ImportProgress } from './ImportProgress';
import { describeChange, describeCounts, describeLocation, describeProblem } from './previewTexts';
import { type ImportFlow, useImport } from './useImport';

export function ImportScreen({ route }: ScreenProps<'Import'>): ReactElement {
  const { t } = useTranslation();
  const flow = useImport(route.params?.kind ?? 'departments');
  const preview = flow.isBusy || flow.applying.isSuccess ? undefined : flow.previewing.data;
  const items = preview?.problemCount ? preview.problems : (preview?.changes ?? []);
  return (
    <Screen title={t('imports.title')} subtitle={t('imports.subtitle')}>
      <ListLayout<ImportProblem | ImportChange>
        leadingForm={<ImportForm flow={flow} />}
        header={
          preview ? (
            <PreviewHeader preview={preview} />
          ) : (
            flow.previewing.isIdle && <CardHeader title={t('imports.guide.title')} />
          )
        }
        items={items}
        getKey={(_, index) => String(index)}
        renderItem={(item) =>
          'row' in item ? <ProblemRow problem={item} /> : <ChangeRow change={item} />
        }
        empty={<ImportStatus flow={flow} />}
        footer={<ImportAction flow={flow} />}
      />
    </Screen>
  );
}

function PreviewHeader({ preview }: { preview: ImportPreview }): ReactElement {
  const { t } = useTranslation();
  const { problemCount, problems, changes, addedCount, changedCount } = preview;
  const describeTruncation = (listedCount: number, count: number) =>
    listedCount < count && t('imports.firstListed', { number: listedCount });
  return problemCount > 0 ? (
    <CardHeader
      title={t('imports.problemCount', { count: problemCount })}
      subtitle={joinDetails(
        t('imports.fixProblems'),
        describeTruncation(problems.length, problemCount),
      )}
    />
  ) : (
    <CardHeader
      title={t('imports.preview')}
      subtitle={joinDetails(
        describeCounts(preview, 'planned'),
        describeTruncation(changes.length, addedCount + changedCount),
      )}
    />
  );
}

function ProblemRow({ problem }: { problem: ImportProblem }): ReactElement {
  return (
    <ListRow
      leading={<Icon name="alert-circle-outline" tone="red" />}
      title={describeLocation(problem)}
      subtitle={describeProblem(problem)}
    />
  );
}

function ChangeRow({ change }: { change: ImportChange }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={change.name}
      subtitle={describeChange(change, useFormatter()).join('\n')}
      trailing={
        change.isNew ? (
          <Chip tone="green" icon="plus" label={t('imports.new')} />
        ) : (
          <Chip tone="amber" icon="pencil-outline" label={t('imports.changed')} />
        )
      }
    />
  );
}

/** Fills the list while it has no problem or change to show. */
function ImportStatus({ flow }: { flow: ImportFlow }): ReactElement {
  const { t } = useTranslation();
  const { kind, previewing, applying, uploadFraction } = flow;
  if (flow.isBusy) {
    const serverStep = t(applying.isPending ? 'imports.importing' : 'imports.checking');
    return <ImportProgress uploadFraction={uploadFraction} serverStep={serverStep} />;
  }
  if (applying.data) {
    return (
      <EmptyState
        icon="check"
        tone="green"
        title={t('imports.done')}
        message={describeCounts(applying.data, 'applied')}
      />
    );
  }
  if (previewing.isError) {
    const retry = {
      label: t('common.retry'),
      onPress: () => previewing.mutate(previewing.variables),
    };
    return (
      <EmptyState
        icon="file-alert-outline"
        tone="red"
        title={t('imports.failed')}
        message={describeError(previewing.error)}
        action={toAppError(previewing.error).isTemporary && retry}
      />
    );
  }
  if (!previewing.data) return <ImportGuide kind={kind} />;
  return previewing.data.unchangedCount > 0 ? (
    <EmptyState
      icon="check"
      tone="green"
      title={t('imports.noChanges')}
      message={t('imports.noChangesHint')}
    />
  ) : (
    <EmptyState icon="table" title={t('imports.noRows')} message={t('imports.noRowsHint')} />
  );
}

function ImportAction({ flow }: { flow: ImportFlow }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind, previewing, applying } = flow;
  if (applying.isSuccess) {
    return (
      <Button variant="primary" isLarge label={t('common.done')} onPress={navigation.goBack} />
    );
  }
  const preview = previewing.data;
  const count = preview?.problemCount === 0 ? preview.addedCount + preview.changedCount : 0;
  return count > 0 ? (
    <MainAction
      label={t(`imports.confirm.${kind}`, { count })}
      mutation={applying}
      onPress={flow.applyPreview}
    />
  ) : (
    <Button
      variant="primary"
      isLarge
      icon="file-upload-outline"
      label={t('imports.chooseFile')}
      isDisabled={flow.isBusy}
      onPress={flow.pickFile}
    />
  );
}

import { useIsMutating } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MainAction } from '@/components/controls/MainAction';
import { Text } from '@/components/controls/Text';
import { Banner } from '@/components/feedback/Banner';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { FormErrorHint } from '@/components/forms/FormErrorHint';
import { Dialog } from '@/components/layout/Dialog';
import { PageLayout } from '@/components/layout/PageLayout';
import { formatLimit } from '@/domain/loadParams';
import type { LoadRead } from '@/generated/api';
import { useIsWide } from '@/theme/useTheme';

import { BiologicalRecallDialog } from '../BiologicalRecallDialog';
import { LoadPacksCard, LoadSummaryCard } from './LoadCards';
import { EarlyReleaseCard, IndicatorsCard, ReachedValuesCard, RemarksCard } from './ReleaseCards';
import type { ReleaseRequest } from './releaseForm';
import { type Release, useRelease } from './useRelease';

export function ReleasePage({ load }: { load: LoadRead }): ReactElement {
  const release = useRelease(load);
  const { form, values, verdict, unconfirmedFailure } = release;
  const isSterilizer = load.kind === 'sterilize';
  const isWide = useIsWide();
  const isSaving = useIsMutating() > 0;
  const earlyReleaseCard = verdict.isEarly && <EarlyReleaseCard release={release} />;
  const wetPacks = {
    ids: values.wetPackIds,
    onChange: (ids: string[]) => form.setValue('wetPackIds', ids),
  };
  return (
    <PageLayout
      leadingSide={
        <>
          <LoadSummaryCard load={load} />
          {isWide && earlyReleaseCard}
        </>
      }
      side={<LoadPacksCard packs={release.packs} wetPacks={isSterilizer ? wetPacks : undefined} />}
      footer={<ReleaseAction release={release} />}
    >
      <ReachedValuesCard release={release} />
      {isSterilizer && <IndicatorsCard release={release} />}
      {!isWide && earlyReleaseCard}
      <RemarksCard release={release} />
      {unconfirmedFailure && <FailureDialog release={release} request={unconfirmedFailure} />}
      {/* Every other field is kept as a draft. */}
      <DiscardGuard hasChanges={release.photos.length > 0 && !isSaving} />
    </PageLayout>
  );
}

function ReleaseAction({ release }: { release: Release }): ReactElement {
  const { load, verdict, passingPackCount } = release;
  const { t } = useTranslation();
  const label = {
    incomplete: t(`loads.${load.kind}.finishTitle`),
    pass: t(`loads.${load.kind}.pass`, { count: passingPackCount }),
    pending: t('loads.finish.wait'),
    fail: t('loads.finish.fail'),
  }[verdict.outcome];
  return (
    <>
      <FormErrorHint control={release.form.control} message={t('loads.checkFields')} />
      <MainAction
        variant={verdict.outcome === 'fail' ? 'danger' : 'primary'}
        label={label}
        mutation={release.mutation}
        onPress={release.submitForm}
      />
    </>
  );
}

interface FailureDialogProps {
  release: Release;
  request: ReleaseRequest;
}

/** A failure cannot be undone and may come from a mistyped value, so it names its causes first. */
function FailureDialog({ release, request }: FailureDialogProps): ReactElement {
  const { load, verdict, mutation, cancelFailure } = release;
  const { t } = useTranslation();
  const confirmFailure = () => mutation.sendRelease(request, release.photos);
  if (request.biPass === false && load.equipmentId) {
    return (
      <BiologicalRecallDialog
        equipmentId={load.equipmentId}
        failedTest={{ loadId: load.id }}
        mutation={mutation}
        onConfirm={confirmFailure}
        onClose={cancelFailure}
      />
    );
  }
  const causes = [
    ...verdict.missedLimits.map((name) =>
      t('loads.finish.limitCause', {
        name: t(`loads.param.${name}`),
        value: verdict.params[name],
        limit: formatLimit(load.limits, name),
      }),
    ),
    ...verdict.failedIndicators.map((name) =>
      t('loads.finish.indicatorCause', { name: t(`loads.indicator.${name}`) }),
    ),
    request.note,
  ];
  return (
    <Dialog
      title={t('loads.finish.failTitle')}
      onClose={cancelFailure}
      footer={
        <MainAction
          variant="danger"
          label={t(`loads.${load.kind}.confirmFailure`, { count: load.packCount })}
          mutation={mutation}
          onPress={confirmFailure}
        />
      }
    >
      <Banner tone="red" message={causes.filter(Boolean).join('\n')} />
      <Text>{t(`loads.${load.kind}.failureEffect`, { count: load.packCount })}</Text>
    </Dialog>
  );
}

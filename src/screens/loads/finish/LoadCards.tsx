import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { CheckMark } from '@/components/controls/CheckboxField';
import { Text } from '@/components/controls/Text';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Card, CardHeader, DetailRow } from '@/components/layout/Card';
import { PickerDialog } from '@/components/layout/PickerDialog';
import { Row } from '@/components/layout/Stack';
import { LoadPhaseChip } from '@/components/loads/LoadPhaseChip';
import { PackRow, PackStatusChip } from '@/components/packs/PackRow';
import { joinDetails } from '@/domain/formatter';
import { getLoadPhase, getLoadProgress } from '@/domain/loads';
import { formatLoadParams } from '@/domain/loadText';
import type { LoadRead, PackRead } from '@/generated/api';
import { useFormatter } from '@/state/formatter';
import { useCurrentTime } from '@/state/time';
import { useStaffName } from '@/state/workingSet';

const PREVIEW_PACK_COUNT = 5;

export function LoadSummaryCard({ load }: { load: LoadRead }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useCurrentTime();
  const getStaffName = useStaffName();
  const paramsText = formatLoadParams(load.reachedParams ?? load.params, formatter);
  return (
    <Card>
      <Row isWrapping style={{ justifyContent: 'space-between' }}>
        <Text variant="bodyStrong">{load.program}</Text>
        <LoadPhaseChip load={load} />
      </Row>
      {getLoadPhase(load, now) === 'running' && (
        <ProgressBar fraction={getLoadProgress(load, now)} />
      )}
      <DetailRow label={t('loads.finish.started')}>
        {joinDetails(formatter.formatRecentTime(load.startedAt, now), getStaffName(load.startedBy))}
      </DetailRow>
      {load.endedAt && (
        <DetailRow label={t('loads.finish.ended')}>
          {formatter.formatRecentTime(load.endedAt, now)}
        </DetailRow>
      )}
      {paramsText ? (
        <DetailRow label={t(load.reachedParams ? 'loads.finish.reached' : 'loads.finish.set')}>
          {paramsText}
        </DetailRow>
      ) : null}
    </Card>
  );
}

interface LoadPacksCardProps {
  packs: readonly PackRead[];
  /** Lets the operator mark packs that came out wet or torn. */
  wetPacks?: { ids: readonly string[]; onChange(ids: string[]): void };
}

export function LoadPacksCard({ packs, wetPacks }: LoadPacksCardProps): ReactElement {
  const { t } = useTranslation();
  const [isShowingAll, setIsShowingAll] = useState(false);
  const isWet = (pack: PackRead) => wetPacks?.ids.includes(pack.id) ?? false;
  const previewPacks = packs.filter(
    (pack, index) => index < PREVIEW_PACK_COUNT || isWet(pack) || pack.status === 'recalled',
  );
  const closeList = () => setIsShowingAll(false);

  function renderPack(pack: PackRead): ReactElement {
    if (pack.status === 'recalled') {
      const chip = <PackStatusChip status={pack.status} />;
      return <PackRow key={pack.id} pack={pack} tone="red" trailing={chip} />;
    }
    if (!wetPacks) return <PackRow key={pack.id} pack={pack} />;
    const otherIds = wetPacks.ids.filter((id) => id !== pack.id);
    return (
      <PackRow
        key={pack.id}
        pack={pack}
        tone={isWet(pack) ? 'amber' : undefined}
        isChecked={isWet(pack)}
        leading={<CheckMark isChecked={isWet(pack)} />}
        details={isWet(pack) ? t('loads.finish.wet') : undefined}
        onPress={() => wetPacks.onChange(isWet(pack) ? otherIds : [...otherIds, pack.id])}
      />
    );
  }

  const title = t('common.packCount', { count: packs.length });
  return (
    <Card isFlush>
      <CardHeader
        title={title}
        subtitle={wetPacks && t('loads.finish.wetHint')}
        action={
          packs.length > PREVIEW_PACK_COUNT && (
            <Button
              variant="link"
              label={t('loads.finish.showAll')}
              onPress={() => setIsShowingAll(true)}
            />
          )
        }
      />
      {previewPacks.map(renderPack)}
      {isShowingAll && (
        <PickerDialog
          title={wetPacks ? t('loads.finish.wetTitle') : title}
          items={packs}
          getKey={(pack) => pack.id}
          getSearchText={(pack) => `${pack.name} ${pack.barcode}`}
          renderItem={renderPack}
          onClose={closeList}
          footer={<Button variant="primary" label={t('common.done')} onPress={closeList} />}
        />
      )}
    </Card>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, IconTile } from '@/components/controls/Icon';
import { DetailRow } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { LOAD_KIND_APPEARANCES, LoadStatusChip } from '@/components/loads/LoadChips';
import { PackRow, PackStatusChip } from '@/components/packs/PackRow';
import { joinDetails } from '@/domain/formatter';
import { formatLoadName } from '@/domain/loadText';
import type { PackSummary, TracedLoad } from '@/generated/api';
import { useFormatter } from '@/state/formatter';
import { useIsWide } from '@/theme/useTheme';

import { describeLocation, type Fact } from './loadFacts';
import { useTraceLinks } from './useTraceLinks';

export function FactRows({ facts }: { facts: Fact[] }): ReactElement[] {
  return facts.map(({ label, value }) => (
    <DetailRow key={label} label={label}>
      {value}
    </DetailRow>
  ));
}

export function LoadRow({ load }: { load: TracedLoad }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isWide = useIsWide();
  const { openLoad } = useTraceLinks();
  const { icon, tone } = LOAD_KIND_APPEARANCES[load.kind];
  return (
    <ListRow
      leading={
        isWide ? <IconTile icon={icon} tone={tone} size={40} /> : <Icon name={icon} tone={tone} />
      }
      title={formatLoadName(load)}
      subtitle={joinDetails(
        formatter.formatDateTime(load.startedAt),
        isWide && load.equipmentName && load.program,
        isWide && t('common.packCount', { count: load.packCount }),
      )}
      trailing={<LoadStatusChip load={load} />}
      onPress={() => openLoad(load.id)}
    />
  );
}

interface PackSummaryRowProps {
  pack: PackSummary;
  details?: string;
  /** Called before the pack's history opens. */
  onOpen?(): void;
}

export function PackSummaryRow({ pack, details, onOpen }: PackSummaryRowProps): ReactElement {
  const { openPack } = useTraceLinks();
  return (
    <PackRow
      pack={pack}
      details={joinDetails(details, describeLocation(pack))}
      trailing={<PackStatusChip status={pack.status} />}
      onPress={() => {
        onOpen?.();
        openPack(pack.barcode);
      }}
    />
  );
}

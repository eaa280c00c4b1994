import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PackRead } from '@/generated/api';
import { useDepartmentName } from '@/state/workingSet';
import { useIsWide } from '@/theme/useTheme';

import { PackRow } from './PackRow';
import { Button, IconButton } from '../controls/Button';
import { Chip } from '../controls/Chip';
import { Icon } from '../controls/Icon';
import { CardHeader } from '../layout/Card';
import { PickerDialog } from '../layout/PickerDialog';
import type { PackList } from '../scanning/usePackList';

interface ScannedPackRowProps {
  list: PackList;
  pack: PackRead;
  details?: string;
  /** Shown in amber in place of `details`. */
  warning?: string;
}

const ROW_ICONS = { green: 'check-circle', amber: 'alert', red: 'close-octagon' } as const;

interface RemovablePackRowProps {
  pack: PackRead;
  details: string | undefined;
  tone: keyof typeof ROW_ICONS;
  onRemove(packs: PackRead[]): void;
}

/** Memoized, because every scan renders the list again. */
const RemovablePackRow = memo(function RemovablePackRow({
  pack,
  details,
  tone,
  onRemove,
}: RemovablePackRowProps) {
  const { t } = useTranslation();
  return (
    <PackRow
      pack={pack}
      details={details}
      tone={tone === 'green' ? undefined : tone}
      leading={<Icon name={ROW_ICONS[tone]} tone={tone} />}
      action={
        <IconButton
          icon="close"
          color="muted"
          label={t('common.remove', { name: pack.name })}
          onPress={() => onRemove([pack])}
        />
      }
    />
  );
});

export function ScannedPackRow({
  list,
  pack,
  details,
  warning,
}: ScannedPackRowProps): ReactElement {
  const problem = list.findProblem(pack);
  const acceptedTone = warning ? 'amber' : 'green';
  return (
    <RemovablePackRow
      pack={pack}
      details={problem?.title ?? warning ?? details}
      tone={problem ? 'red' : acceptedTone}
      onRemove={list.removePacks}
    />
  );
}

interface ScannedPacksHeaderProps {
  list: PackList;
  title: string;
  /** Replaces the number of scanned packs in the badge. */
  countLabel?: string;
  /** Narrows or reorders the worklist. By default it holds every waiting pack. */
  listWorklist?(): readonly PackRead[];
  getDetails?(pack: PackRead): string;
}

/** The header of a station's list, with the button that opens the station's worklist. */
export function ScannedPacksHeader(props: ScannedPacksHeaderProps): ReactElement {
  const { list, title, countLabel, listWorklist, getDetails } = props;
  const { t } = useTranslation();
  const isWide = useIsWide();
  const getDepartmentName = useDepartmentName();
  const [isPicking, setIsPicking] = useState(false);
  const closePicker = () => setIsPicking(false);
  return (
    <>
      <CardHeader
        title={title}
        badge={
          <Chip
            tone="indigo"
            label={countLabel ?? t('common.packCount', { count: list.packs.length })}
          />
        }
        action={
          <Button
            variant="link"
            label={t(isWide ? 'scan.pickWaiting' : 'scan.pickWaitingShort')}
            onPress={() => setIsPicking(true)}
          />
        }
      />
      {isPicking && (
        <PickerDialog
          title={t('scan.waitingTitle')}
          emptyTitle={t('scan.noneWaiting')}
          items={(listWorklist?.() ?? list.waitingPacks).filter(
            (pack) => !list.findRefusal?.(pack),
          )}
          getKey={(pack) => pack.id}
          getSearchText={(pack) =>
            `${pack.name} ${pack.barcode} ${getDepartmentName(pack.deptId ?? pack.ownerDeptId)}`
          }
          onClose={closePicker}
          footer={<Button variant="primary" label={t('common.done')} onPress={closePicker} />}
          renderItem={(pack) => (
            <PackRow
              pack={pack}
              details={getDetails?.(pack) ?? getDepartmentName(pack.ownerDeptId)}
              leading={<Icon name="plus-circle-outline" color="link" />}
              onPress={() => list.scanCode(pack.barcode)}
            />
          )}
        />
      )}
    </>
  );
}

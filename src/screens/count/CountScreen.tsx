import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MainAction } from '@/components/controls/MainAction';
import { Text } from '@/components/controls/Text';
import { EmptyState } from '@/components/feedback/EmptyState';
import { CardHeader } from '@/components/layout/Card';
import { HeaderAction } from '@/components/layout/HeaderAction';
import { ListLayout } from '@/components/layout/ListLayout';
import { Screen } from '@/components/layout/Screen';
import { BarcodeLine, PackRow, PackStatusChip } from '@/components/packs/PackRow';
import { ScanField } from '@/components/scanning/ScanField';
import type { SheetLine } from '@/domain/countSheet';
import { joinDetails } from '@/domain/formatter';
import type { PackRead } from '@/generated/api';
import { useFormatter } from '@/state/formatter';
import { useCurrentTime } from '@/state/time';
import { useDepartmentName, useWaitingPacks } from '@/state/workingSet';
import { useIsWide } from '@/theme/useTheme';

import { CountForm } from './CountForm';
import { CountColumnTitles, CountRow } from './CountRow';
import { type CountStation, useCount } from './useCount';

function ConfirmAction({ station }: { station: CountStation }): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { problem, isNoteMissing, sheet, mutation, confirmCount } = station;
  // On a phone the note is out of view, so the button stays enabled and a tap scrolls to it.
  const isDisabled = sheet.hasErrors || (isNoteMissing && isWide);
  return (
    <>
      {problem && <Text variant="small">{t('count.opensIssue')}</Text>}
      <MainAction
        mutation={mutation}
        icon="check"
        label={t(problem ? 'count.confirm' : 'count.allPresent')}
        isDisabled={isDisabled}
        onPress={confirmCount}
      />
    </>
  );
}

/** One layout shows the worklist or the open sheet, so the scan field and its camera stay open. */
export function CountScreen(): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const formatter = useFormatter();
  const now = useCurrentTime();
  const getDepartmentName = useDepartmentName();
  const waitingPacks = useWaitingPacks('count');
  const station = useCount();
  const { pack, sheet } = station;

  function describePack({ ownerDeptId, statusChangedAt }: PackRead): string {
    return joinDetails(
      getDepartmentName(ownerDeptId),
      formatter.formatRecentTime(statusChangedAt, now),
    );
  }

  return (
    <Screen
      title={t('count.title')}
      subtitle={t('count.waiting', { count: waitingPacks.length })}
      actions={
        pack && (
          <HeaderAction icon="close" label={t('count.putBack')} onPress={station.closeSheet} />
        )
      }
    >
      <ListLayout<SheetLine | PackRead>
        listKey={pack?.id}
        top={
          <ScanField
            placeholder={t('count.scanPrompt')}
            onScan={station.scanCode}
            feedback={station.scanner.feedback}
          />
        }
        header={
          pack ? (
            <CardHeader
              title={pack.name}
              subtitle={<BarcodeLine barcode={pack.barcode} details={describePack(pack)} />}
              action={isWide && <CountColumnTitles />}
            />
          ) : (
            <CardHeader title={t('count.worklist')} />
          )
        }
        items={pack ? sheet.lines : waitingPacks}
        getKey={(item) => ('itemIndex' in item ? String(item.itemIndex) : item.id)}
        renderItem={(item) =>
          'itemIndex' in item ? (
            <CountRow {...item} onChange={station.setQuantity} />
          ) : (
            <PackRow
              pack={item}
              details={describePack(item)}
              trailing={item.status === 'quarantined' && <PackStatusChip status={item.status} />}
              hasChevron
              onPress={() => station.scanCode(item.barcode)}
            />
          )
        }
        empty={
          <EmptyState
            icon="format-list-checks"
            tone="orange"
            title={t('count.empty')}
            message={t('count.emptyHint')}
          />
        }
        form={pack && <CountForm station={station} />}
        footer={pack && <ConfirmAction station={station} />}
      />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MainAction } from '@/components/controls/MainAction';
import { EmptyState } from '@/components/feedback/EmptyState';
import { HeaderAction } from '@/components/layout/HeaderAction';
import { ListLayout } from '@/components/layout/ListLayout';
import { Screen } from '@/components/layout/Screen';
import { ScannedPackRow, ScannedPacksHeader } from '@/components/packs/ScannedPacks';
import { ScanField } from '@/components/scanning/ScanField';
import { HandoverDepartment, HandoverSignature } from '@/components/signature/HandoverFields';
import { joinDetails } from '@/domain/formatter';
import { sortByExpiry } from '@/domain/stock';
import type { PackRead } from '@/generated/api';
import { buildDeliveryNote, type Delivery } from '@/lib/documents/deliveryNote';
import { buildReport } from '@/lib/documents/report/buildReport';
import { useDocuments } from '@/state/documents';
import { useFormatter } from '@/state/formatter';
import { useReportFrame } from '@/state/reportFrame';
import { useDepartmentName } from '@/state/workingSet';

import { useDispatch } from './useDispatch';

function DeliverySummary({ delivery }: { delivery: Delivery }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const frame = useReportFrame();
  const { printDocument } = useDocuments();
  return (
    <EmptyState
      icon="check-circle-outline"
      tone="green"
      title={t('dispatch.saved', {
        count: delivery.packs.length,
        department: delivery.departmentName,
      })}
      message={t('dispatch.savedHint', { name: delivery.receiverName })}
      action={{
        label: t('dispatch.printNote'),
        onPress: () => printDocument(buildReport(buildDeliveryNote(delivery, formatter), frame)),
      }}
    />
  );
}

export function DispatchScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const getDepartmentName = useDepartmentName();
  const { list, handover, mutation, findOtherOwner, submitDispatch } = useDispatch();
  const packCount = list.packs.length;

  function describePack(pack: PackRead): string {
    return joinDetails(
      pack.expiresAt &&
        t('dispatch.validUntil', { date: formatter.formatShortDate(pack.expiresAt) }),
      pack.isIncomplete && t('terms.incomplete'),
    );
  }

  function listWorklist(): PackRead[] {
    const packs = sortByExpiry(list.waitingPacks);
    return [...packs.filter((pack) => !findOtherOwner(pack)), ...packs.filter(findOtherOwner)];
  }

  return (
    <Screen
      title={t('terms.section.Dispatch')}
      subtitle={
        handover.deptId
          ? t('dispatch.toDepartment', { department: getDepartmentName(handover.deptId) })
          : t('dispatch.inStore', { count: list.waitingPacks.length })
      }
      actions={
        <HeaderAction
          icon="warehouse"
          label={t('dispatch.stock.title')}
          onPress={() => navigation.navigate('Stock')}
        />
      }
    >
      <ListLayout
        top={<ScanField onScan={list.scanCode} feedback={list.feedback} />}
        header={
          <ScannedPacksHeader
            list={list}
            title={t('dispatch.trolley')}
            listWorklist={listWorklist}
            getDetails={(pack) =>
              joinDetails(getDepartmentName(pack.ownerDeptId), describePack(pack))
            }
          />
        }
        items={list.packs}
        getKey={(pack) => pack.id}
        renderItem={(pack) => {
          const owner = findOtherOwner(pack);
          return (
            <ScannedPackRow
              list={list}
              pack={pack}
              details={describePack(pack)}
              warning={owner && t('dispatch.otherOwner', { owner })}
            />
          );
        }}
        empty={
          mutation.data ? (
            <DeliverySummary delivery={mutation.data} />
          ) : (
            <EmptyState
              icon="truck-outline"
              tone="green"
              title={t('dispatch.empty')}
              message={t('dispatch.emptyHint')}
            />
          )
        }
        leadingForm={<HandoverDepartment handover={handover} label={t('terms.department')} />}
        form={<HandoverSignature handover={handover} nameLabel={t('dispatch.receiver')} />}
        footer={
          <MainAction
            mutation={mutation}
            icon="truck-outline"
            label={
              packCount ? t('dispatch.submit', { count: packCount }) : t('dispatch.submitNone')
            }
            isDisabled={packCount === 0}
            onPress={submitDispatch}
          />
        }
      />
    </Screen>
  );
}

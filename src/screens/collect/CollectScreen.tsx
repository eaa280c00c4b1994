import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { CheckboxField } from '@/components/controls/CheckboxField';
import { MainAction } from '@/components/controls/MainAction';
import { Stepper } from '@/components/controls/Stepper';
import { Text } from '@/components/controls/Text';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ListLayout } from '@/components/layout/ListLayout';
import { ListRow } from '@/components/layout/ListRow';
import { Screen } from '@/components/layout/Screen';
import { ScannedPackRow, ScannedPacksHeader } from '@/components/packs/ScannedPacks';
import { TemplatesEmptyState } from '@/components/packs/TemplatesEmptyState';
import { ScanField } from '@/components/scanning/ScanField';
import { HandoverDepartment, HandoverSignature } from '@/components/signature/HandoverFields';
import { joinDetails } from '@/domain/formatter';
import type { PackRead } from '@/generated/api';
import { useActiveRecords, useDepartmentName } from '@/state/workingSet';

import { CameBackUsedDialog } from './CameBackUsedDialog';
import { CENTER_STORE, MAX_UNLABELLED_SETS } from './collectSchema';
import { TemplatePicker } from './TemplatePicker';
import { useCollect } from './useCollect';
import type { UnlabelledLine } from './useUnlabelledSets';

function UnlabelledRow({
  line,
  onChange,
}: {
  line: UnlabelledLine;
  onChange(text: string): void;
}): ReactElement {
  const { t } = useTranslation();
  const { template, text, error } = line;
  return (
    <ListRow
      title={template.name}
      subtitle={
        error ? (
          <Text variant="small" color="danger">
            {error}
          </Text>
        ) : (
          t('collect.noLabel')
        )
      }
      action={
        <Stepper
          label={template.name}
          value={text}
          onChange={onChange}
          max={MAX_UNLABELLED_SETS}
          hasError={Boolean(error)}
        />
      }
    />
  );
}

export function CollectScreen(): ReactElement {
  const { t } = useTranslation();
  const getDepartmentName = useDepartmentName();
  const hasTemplates = useActiveRecords('templates').length > 0;
  const {
    list,
    unlabelled,
    handover,
    printsTickets,
    dialog,
    setDialog,
    mutation,
    submitCollection,
  } = useCollect();
  const { deptId } = handover;
  const setCount = list.packs.length + unlabelled.setCount;

  function describePack(pack: PackRead): string {
    const status =
      pack.status === 'dispatched'
        ? t('collect.useNotReported')
        : t(`terms.packStatus.${pack.status}`);
    return joinDetails(pack.deptId ? getDepartmentName(pack.deptId) : t('collect.store'), status);
  }

  /** The chosen department's packs, with those that are known to be due first. */
  function listOutstandingPacks(): PackRead[] {
    const packs = list.waitingPacks.filter(
      (pack) => !deptId || (pack.deptId ?? CENTER_STORE) === deptId,
    );
    return [
      ...packs.filter((pack) => pack.status !== 'dispatched'),
      ...packs.filter((pack) => pack.status === 'dispatched'),
    ];
  }

  function addPack(pack: PackRead): void {
    setDialog(null);
    list.scanCode(pack.barcode);
  }

  return (
    <Screen title={t('terms.section.Collect')} subtitle={t('collect.subtitle')}>
      <ListLayout<PackRead | UnlabelledLine>
        top={
          <ScanField
            placeholder={t('collect.scanPrompt')}
            onScan={list.scanCode}
            feedback={list.feedback}
          />
        }
        header={
          <ScannedPacksHeader
            list={list}
            title={t('collect.trolley')}
            countLabel={t('common.setCount', { count: setCount })}
            listWorklist={listOutstandingPacks}
            getDetails={describePack}
          />
        }
        items={[...list.packs, ...unlabelled.lines]}
        getKey={(item) => ('template' in item ? item.template.id : item.id)}
        renderItem={(item) =>
          'template' in item ? (
            <UnlabelledRow
              line={item}
              onChange={(text) => unlabelled.setQuantity(item.template.id, text)}
            />
          ) : (
            <ScannedPackRow list={list} pack={item} details={describePack(item)} />
          )
        }
        empty={
          hasTemplates ? (
            <EmptyState
              icon="tray-arrow-down"
              tone="orange"
              title={t('collect.empty')}
              message={t('collect.emptyHint')}
            />
          ) : (
            <TemplatesEmptyState />
          )
        }
        leadingForm={
          <>
            <HandoverDepartment
              handover={handover}
              label={t('collect.from')}
              extraOption={{
                value: CENTER_STORE,
                label: t('collect.store'),
                description: t('collect.storeHint'),
              }}
            />
            {deptId !== CENTER_STORE && (
              <Button
                icon="plus"
                label={t('collect.addUnlabelled')}
                onPress={() => setDialog({ kind: 'templates' })}
              />
            )}
            {unlabelled.setCount > 0 && (
              <CheckboxField
                label={t('collect.printTickets')}
                value={printsTickets.value}
                onChange={printsTickets.setValue}
              />
            )}
          </>
        }
        form={
          deptId !== CENTER_STORE && (
            <HandoverSignature handover={handover} nameLabel={t('collect.nurse')} />
          )
        }
        footer={
          <MainAction
            mutation={mutation}
            icon="tray-arrow-down"
            label={setCount ? t('collect.submit', { count: setCount }) : t('collect.submitNone')}
            isDisabled={setCount === 0 || unlabelled.lines.some((line) => line.error)}
            onPress={submitCollection}
          />
        }
      />
      {dialog?.kind === 'templates' && (
        <TemplatePicker
          outstandingPacks={listOutstandingPacks()}
          onPickPack={addPack}
          onPickTemplate={(template) => {
            setDialog(null);
            list.clearFeedback();
            unlabelled.addSet(template.id);
          }}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog?.kind === 'cameBackUsed' && (
        <CameBackUsedDialog
          pack={dialog.pack}
          onRecalled={() => addPack(dialog.pack)}
          onClose={() => setDialog(null)}
        />
      )}
    </Screen>
  );
}

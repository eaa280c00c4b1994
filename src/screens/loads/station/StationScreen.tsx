import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MainAction } from '@/components/controls/MainAction';
import type { BannerProps } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { FormErrorHint } from '@/components/forms/FormErrorHint';
import { HeaderAction } from '@/components/layout/HeaderAction';
import { ListLayout } from '@/components/layout/ListLayout';
import { Screen } from '@/components/layout/Screen';
import { RewashDialog } from '@/components/packs/RewashDialog';
import { ScannedPackRow, ScannedPacksHeader } from '@/components/packs/ScannedPacks';
import { ScanField } from '@/components/scanning/ScanField';
import { joinDetails } from '@/domain/formatter';
import type { LoadKind, LoadRead, PackRead } from '@/generated/api';
import { useLoadName } from '@/state/loads';
import { useDepartmentName } from '@/state/workingSet';
import { SECTION_APPEARANCES } from '@/theme/icons';
import { useIsWide } from '@/theme/useTheme';

import { usePrintStickers } from '../usePrintStickers';
import { MachineField } from './MachineField';
import { OpenLoads } from './OpenLoads';
import { RewashAction } from './RewashAction';
import {
  BiologicalNotice,
  CycleFields,
  LateStartFields,
  ProgramField,
  VacuumTestField,
} from './StartFields';
import { type LoadStation, useLoadStation } from './useLoadStation';

export function WashScreen(): ReactElement {
  return <StationScreen kind="wash" />;
}

export function SterilizeScreen(): ReactElement {
  return <StationScreen kind="sterilize" />;
}

function StationScreen({ kind }: { kind: LoadKind }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const getDepartmentName = useDepartmentName();
  const [rewashedPack, setRewashedPack] = useState<PackRead | null>(null);
  const station = useLoadStation(kind, setRewashedPack);
  const { list, startForm } = station;
  const startNotice = useStartNotice(station.startedLoad);
  const section = kind === 'wash' ? 'Wash' : 'Sterilize';
  const testedMachine = startForm.machine ?? startForm.machines[0];
  const waitingCount = list.waitingPacks.length;
  const waitingKey = list.packs.length > 0 ? 'loads.station.moreWaiting' : 'loads.station.waiting';
  const waitingText = waitingCount > 0 && t(waitingKey, { count: waitingCount });
  const openLoads = startForm.openLoads.length > 0 && <OpenLoads loads={startForm.openLoads} />;
  return (
    <Screen
      title={isWide ? t(`loads.${kind}.title`) : t(`terms.section.${section}`)}
      subtitle={joinDetails(isWide && t(`terms.section.${section}`), waitingText)}
      actions={
        kind === 'sterilize' && (
          <>
            <RewashAction onSelect={setRewashedPack} />
            {testedMachine && (
              <HeaderAction
                icon="flask-outline"
                label={t('loads.test.title')}
                onPress={() =>
                  navigation.navigate('MachineTest', { equipmentId: testedMachine.id })
                }
              />
            )}
          </>
        )
      }
    >
      <ListLayout
        top={
          <>
            {isWide && openLoads}
            <ScanField
              placeholder={t(isWide ? 'loads.station.scanPrompt' : 'scan.prompt')}
              onScan={list.scanCode}
              feedback={list.feedback}
              notice={startNotice}
            />
          </>
        }
        leadingForm={!isWide && openLoads}
        header={<ScannedPacksHeader list={list} title={t('loads.station.packs')} />}
        items={list.packs}
        getKey={(pack) => pack.id}
        renderItem={(pack) => (
          <ScannedPackRow list={list} pack={pack} details={getDepartmentName(pack.ownerDeptId)} />
        )}
        empty={
          <EmptyState
            {...SECTION_APPEARANCES[section]}
            title={t('loads.station.empty')}
            message={t(waitingCount > 0 ? `loads.${kind}.emptyHint` : `loads.${kind}.noneWaiting`)}
          />
        }
        form={
          <>
            {kind === 'wash' && <ProgramField startForm={startForm} />}
            {startForm.needsMachine && <MachineField startForm={startForm} />}
            {kind === 'sterilize' && <ProgramField startForm={startForm} />}
            <VacuumTestField startForm={startForm} />
            <CycleFields startForm={startForm} />
            <BiologicalNotice startForm={startForm} packs={list.packs} />
            <LateStartFields startForm={startForm} />
          </>
        }
        footer={<StartAction station={station} />}
      />
      {rewashedPack && (
        <RewashDialog
          pack={rewashedPack}
          onSaved={() => list.removePacks([rewashedPack])}
          onClose={() => setRewashedPack(null)}
        />
      )}
    </Screen>
  );
}

function useStartNotice(load: LoadRead | null): BannerProps | null {
  const { t } = useTranslation();
  const getLoadName = useLoadName();
  const printStickers = usePrintStickers();
  if (!load) return null;
  const action = { label: t('loads.printStickers'), onPress: () => printStickers(load) };
  return {
    tone: 'green',
    title: t('loads.station.started', { name: getLoadName(load) }),
    action: load.kind === 'sterilize' ? action : undefined,
  };
}

function StartAction({ station }: { station: LoadStation }): ReactElement {
  const { t } = useTranslation();
  const { startForm, isVacuumFailure, mutation, submitForm } = station;
  const count = station.list.packs.length;
  const labelKey = startForm.hasEnded ? 'loads.late.submit' : 'loads.station.start';
  return (
    <>
      <FormErrorHint control={startForm.form.control} message={t('loads.checkFields')} />
      {isVacuumFailure ? (
        <MainAction
          variant="danger"
          label={t('loads.station.saveVacuumFailure')}
          mutation={mutation}
          onPress={submitForm}
        />
      ) : (
        <MainAction
          icon="play"
          label={count > 0 ? t(labelKey, { count }) : t('loads.station.startEmpty')}
          isDisabled={count === 0}
          mutation={mutation}
          onPress={submitForm}
        />
      )}
    </>
  );
}

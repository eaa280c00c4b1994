import { type UseFormReturn, useWatch } from 'react-hook-form';

import { useMachineStatus } from '@/components/loads/useMachineStatus';
import type { EquipmentRead, LoadKind } from '@/generated/api';
import { useDraftForm } from '@/state/drafts';
import { useFormatter } from '@/state/formatter';
import { useMachines, useOpenLoads } from '@/state/loads';
import { useCurrentTime } from '@/state/time';
import { useActiveRecords } from '@/state/workingSet';

import {
  buildStartSchema,
  EMPTY_START_FORM,
  getCycleSettings,
  getStartSelection,
  type StartContext,
  type StartRequest,
  type StartSelection,
  type StartValues,
} from './startForm';

export interface StartForm extends StartContext, StartSelection {
  kind: LoadKind;
  form: UseFormReturn<StartValues, unknown, StartRequest>;
  values: StartValues;
  machines: EquipmentRead[];
  selectMachine(equipmentId: string): void;
  selectProgram(programId: string): void;
  setIsLate(isLate: boolean): void;
  /** Empties the form for the next load. It keeps the program, which seldom changes. */
  clearForm(): void;
}

export function useStartForm(kind: LoadKind): StartForm {
  const machines = useMachines(kind);
  const getMachineStatus = useMachineStatus();
  const context: StartContext = {
    formatter: useFormatter(),
    now: useCurrentTime(),
    programs: useActiveRecords('programs').filter((program) => program.kind === kind),
    machinesInService: machines.filter((machine) => getMachineStatus(machine).isInService),
    openLoads: useOpenLoads(kind),
  };
  const form = useDraftForm(`${kind}Form`, buildStartSchema(context), EMPTY_START_FORM);
  const values = { ...EMPTY_START_FORM, ...useWatch({ control: form.control }) };
  const selection = getStartSelection(values, context);

  function changeValues(changes: Partial<StartValues>): void {
    for (const name of Object.keys(changes) as (keyof StartValues)[]) {
      form.setValue(name, changes[name] ?? '');
      form.clearErrors(name);
    }
  }

  return {
    ...context,
    ...selection,
    kind,
    form,
    values,
    machines,
    selectMachine(equipmentId) {
      const lastCycleNo = machines.find(({ id }) => id === equipmentId)?.lastCycleNo ?? 0;
      changeValues({ equipmentId, cycleNo: String(lastCycleNo + 1), vacuumResult: '' });
    },
    selectProgram(programId) {
      const program = context.programs.find(({ id }) => id === programId);
      changeValues({ programId, ...(program && getCycleSettings(program)) });
    },
    setIsLate(isLate) {
      const today = context.formatter.formatIsoDate(context.now);
      changeValues({ isLate, startDate: today, endDate: today, vacuumResult: '' });
    },
    clearForm() {
      const { program } = selection;
      const keptValues = program && { programId: program.id, ...getCycleSettings(program) };
      form.reset({ ...EMPTY_START_FORM, ...keptValues });
    },
  };
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type PackList, usePackList } from '@/components/scanning/usePackList';
import { type ScanMessage, useScanFeedback } from '@/components/scanning/useScanFeedback';
import { findRequiredPrograms } from '@/domain/loads';
import type { ScanRefusal } from '@/domain/scanChecks';
import type { LoadKind, LoadRead, PackRead } from '@/generated/api';
import { LIMITS } from '@/generated/rules';
import { describeError, toAppError } from '@/lib/api/errors';
import { useSendWithClientId } from '@/state/clientIds';
import { useServerMutation } from '@/state/mutations';
import { showToast } from '@/state/toast';
import { useCollection } from '@/state/workingSet';

import type { StartRequest } from './startForm';
import { type StartForm, useStartForm } from './useStartForm';

export interface LoadStation {
  startForm: StartForm;
  list: PackList;
  mutation: { isPending: boolean; error: unknown };
  /** The load that was started last, until the next pack is added. */
  startedLoad: LoadRead | null;
  /** A failed vacuum test is recorded, and no load starts. */
  isVacuumFailure: boolean;
  submitForm(): void;
}

export function useLoadStation(kind: LoadKind, onRewash: (pack: PackRead) => void): LoadStation {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startForm = useStartForm(kind);
  const { form, program, values } = startForm;
  const templates = useCollection('templates');
  const programs = useCollection('programs');
  const { describePack } = useScanFeedback();
  const sendWithClientId = useSendWithClientId();
  const [startedLoad, setStartedLoad] = useState<LoadRead | null>(null);

  function findRefusal(pack: PackRead): ScanMessage | null {
    const template = templates.get(pack.templateId);
    const requiredPrograms = program && findRequiredPrograms(template, program, programs);
    if (!requiredPrograms) return null;
    const names = requiredPrograms.map(({ name }) => name).join(' / ');
    return {
      title: t('loads.station.wrongProgram', { program: program.name }),
      message: describePack(pack, t('loads.station.requiredPrograms', { names })),
    };
  }

  function extendRefusal({ problem, pack }: ScanRefusal): ScanMessage | null {
    const loadId = pack?.currentLoadId;
    if (problem === 'in_load' && loadId) {
      const onPress = () => navigation.navigate('FinishLoad', { loadId });
      return { action: { label: t('common.open'), onPress } };
    }
    if (pack?.status !== 'packed' || kind !== 'sterilize') return null;
    const canRewash = problem === 'expired' || problem === 'use_reported';
    const action = { label: t('loads.rewash.action'), onPress: () => onRewash(pack) };
    return canRewash ? { action } : null;
  }

  const list = usePackList({
    station: kind,
    findRefusal,
    extendRefusal,
    onAdd: () => setStartedLoad(null),
  });

  const mutation = useServerMutation(async ({ load, vacuumPass }: StartRequest, api) => {
    if (vacuumPass !== null && load.equipmentId) {
      const { equipmentId, lateEntry } = load;
      const test = { equipmentId, isPass: vacuumPass, testedAt: lateEntry?.startedAt };
      await sendWithClientId({ ...test, kind: 'vacuum' as const }, (body) =>
        api.post('/machine-tests', { body }),
      );
      // Left in the draft, a recorded pass would be preselected for the machine's next test.
      if (vacuumPass) form.setValue('vacuumResult', '');
    }
    if (vacuumPass === false) return null;
    const packIds = list.packs.map((pack) => pack.id);
    const change = await sendWithClientId({ ...load, packIds }, (body) =>
      api.post('/loads', { body }),
    );
    list.removePacks(list.packs);
    return change.load;
  });

  function showOutcome(load: LoadRead | null): void {
    if (!load) {
      form.setValue('vacuumResult', '');
      return showToast(t('loads.station.vacuumFailureSaved'));
    }
    startForm.clearForm();
    if (load.endedAt) navigation.navigate('FinishLoad', { loadId: load.id });
    else setStartedLoad(load);
  }

  function showFieldError(error: unknown): void {
    const { field } = toAppError(error).body;
    if (field === 'cycleNo') form.setError(field, { message: describeError(error) });
    const pack = field?.startsWith('packIds.') && list.packs[Number(field.split('.')[1])];
    if (pack) list.showFeedback('refused', { message: describePack(pack, describeError(error)) });
  }

  function startLoad(request: StartRequest): void {
    if (list.packs.length > LIMITS.maxLoadPacks) {
      const title = t('loads.station.tooManyPacks', { max: LIMITS.maxLoadPacks });
      return list.showFeedback('refused', { title });
    }
    if (request.vacuumPass === false || list.validatePacks()) {
      mutation.mutate(request, { onSuccess: showOutcome, onError: showFieldError });
    }
  }

  return {
    startForm,
    list,
    mutation,
    startedLoad,
    isVacuumFailure: startForm.needsVacuumTest && values.vacuumResult === 'fail',
    submitForm: () => void form.handleSubmit(startLoad)(),
  };
}

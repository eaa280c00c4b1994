import { useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import type { LoadRead, PackRead } from '@/generated/api';
import type { Attachment } from '@/lib/sync/entries';
import { useDraftForm } from '@/state/drafts';
import { useFormatter } from '@/state/formatter';
import { useLoadedPacks } from '@/state/loads';
import { useCurrentTime } from '@/state/time';

import {
  buildReleaseSchema,
  getInitialValues,
  getVerdict,
  type ReleaseRequest,
  type ReleaseValues,
  type ReleaseVerdict,
} from './releaseForm';
import {
  getReleaseDraftName,
  type ReleaseMutation,
  useReleaseMutation,
} from './useReleaseMutation';

export interface Release {
  load: LoadRead;
  form: UseFormReturn<ReleaseValues, unknown, ReleaseRequest>;
  values: ReleaseValues;
  verdict: ReleaseVerdict;
  packs: PackRead[];
  /** The packs that a pass would move on: those that are neither wet nor recalled. */
  passingPackCount: number;
  photos: Attachment[];
  setPhotos(photos: Attachment[]): void;
  setIsLate(isLate: boolean): void;
  mutation: ReleaseMutation;
  submitForm(): void;
  /** A failing release that waits for the operator's confirmation. */
  unconfirmedFailure: ReleaseRequest | null;
  cancelFailure(): void;
}

export function useRelease(load: LoadRead): Release {
  const clock = { formatter: useFormatter(), now: useCurrentTime() };
  const initialValues = getInitialValues(load);
  const schema = buildReleaseSchema(load, clock);
  const form = useDraftForm(getReleaseDraftName(load), schema, initialValues);
  const values = { ...initialValues, ...useWatch({ control: form.control }) };
  const packs = useLoadedPacks(load);
  const mutation = useReleaseMutation(load);
  const [photos, setPhotos] = useState<Attachment[]>([]);
  const [unconfirmedFailure, setUnconfirmedFailure] = useState<ReleaseRequest | null>(null);

  function submitRequest(request: ReleaseRequest): void {
    if (request.decision === 'fail') setUnconfirmedFailure(request);
    else mutation.sendRelease(request, photos);
  }

  return {
    load,
    form,
    values,
    verdict: getVerdict(load, values, clock),
    packs,
    passingPackCount: packs.filter(
      (pack) => pack.status !== 'recalled' && !values.wetPackIds.includes(pack.id),
    ).length,
    photos,
    setPhotos,
    setIsLate(isLate) {
      form.setValue('isLate', isLate);
      form.setValue('endDate', clock.formatter.formatIsoDate(load.expectedEndAt));
    },
    mutation,
    submitForm: () => void form.handleSubmit(submitRequest)(),
    unconfirmedFailure,
    cancelFailure: () => setUnconfirmedFailure(null),
  };
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  type SubmitErrorHandler,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import type { ApiClient } from '@/lib/api/client';
import { describeError, toAppError } from '@/lib/api/errors';
import { useServerMutation } from '@/state/mutations';

interface RecordFormOptions<Input extends FieldValues, Output, Result> {
  schema: z.ZodType<Output, Input>;
  /** The record's latest values and version. The form takes later ones only after a conflict. */
  storedValues: Input;
  storedVersion?: number;
  save(values: Output, version: number, api: ApiClient): Promise<Result>;
  onSaved?(result: Result): void;
  onInvalid?: SubmitErrorHandler<Input>;
}

export interface RecordSaving {
  hasChanges: boolean;
  hasConflict: boolean;
  isPending: boolean;
  isSuccess: boolean;
  /** A failure that belongs to no field and is no conflict. */
  error: unknown;
  saveRecord(): void;
  overwriteRecord(): void;
  loadStoredValues(): void;
}

/** A form that saves against the version it was opened at, so no edit is overwritten unseen. */
export function useRecordForm<Input extends FieldValues, Output, Result>(
  options: RecordFormOptions<Input, Output, Result>,
): { form: UseFormReturn<Input, unknown, Output>; saving: RecordSaving } {
  const { schema, storedValues, storedVersion = 0, save, onSaved, onInvalid } = options;
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: storedValues as DefaultValues<Input>,
  });
  const [baseVersion, setBaseVersion] = useState(storedVersion);
  const mutation = useServerMutation((input: { values: Output; version: number }, api) =>
    save(input.values, input.version, api),
  );

  function showFieldError(error: Error): void {
    const field = toAppError(error).body.field;
    if (!field || !(field in storedValues)) return;
    form.setError(field as Path<Input>, { message: describeError(error) });
    mutation.reset();
    onInvalid?.({});
  }

  function submitForm(version: number): void {
    setBaseVersion(version);
    void form.handleSubmit(
      (values) =>
        mutation.mutate({ values, version }, { onSuccess: onSaved, onError: showFieldError }),
      onInvalid,
    )();
  }

  const hasConflict =
    mutation.error !== null && toAppError(mutation.error).code === 'version_conflict';
  return {
    form,
    saving: {
      hasChanges: form.formState.isDirty && !mutation.isSuccess,
      hasConflict,
      isPending: mutation.isPending,
      isSuccess: mutation.isSuccess,
      error: hasConflict ? null : mutation.error,
      saveRecord: () => submitForm(baseVersion),
      overwriteRecord: () => submitForm(storedVersion),
      loadStoredValues() {
        form.reset(storedValues);
        setBaseVersion(storedVersion);
        mutation.reset();
      },
    },
  };
}

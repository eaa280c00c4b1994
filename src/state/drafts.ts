import { zodResolver } from '@hookform/resolvers/zod';
import { startTransition, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { useSession } from '@/security/useSession';

export interface Draft<Value> {
  value: Value;
  /** The latest value, also when two scans arrive before a render. */
  getValue(): Value;
  setValue(value: Value): void;
}

function useDraftActions<Value>(name: string, initialValue: Value): Omit<Draft<Value>, 'value'> {
  const { engine, user } = useSession();
  const key = `${user.userId}|${name}`;
  return useMemo(
    () => ({
      getValue: () => (engine.drafts.store.getState()[key] ?? initialValue) as Value,
      setValue: (nextValue: Value) => engine.drafts.setDraft(key, nextValue),
    }),
    [engine, key, initialValue],
  );
}

/** State that is stored on the device for the signed-in user. `initialValue` must be a constant. */
export function useDraft<Value>(name: string, initialValue: Value): Draft<Value> {
  const { subscribe } = useSession().engine.drafts.store;
  const actions = useDraftActions(name, initialValue);
  return { value: useSyncExternalStore(subscribe, actions.getValue), ...actions };
}

/** Like `useDraft`, but `value` renders after the next frame, so that a scan is answered first. */
export function useDeferredDraft<Value>(name: string, initialValue: Value): Draft<Value> {
  const { subscribe } = useSession().engine.drafts.store;
  const actions = useDraftActions(name, initialValue);
  const [value, setRenderedValue] = useState(actions.getValue);
  useEffect(
    () =>
      subscribe(() =>
        requestAnimationFrame(() => startTransition(() => setRenderedValue(actions.getValue()))),
      ),
    [subscribe, actions],
  );
  return { value, ...actions };
}

/** A form whose fields are stored as a draft while they are typed. */
export function useDraftForm<Input extends FieldValues, Output>(
  name: string,
  schema: z.ZodType<Output, Input>,
  defaultValues: Input,
): UseFormReturn<Input, unknown, Output> {
  const { engine, user } = useSession();
  const key = `${user.userId}|${name}`;
  const [storedValues] = useState(() => engine.drafts.store.getState()[key] as Input | undefined);
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: { ...defaultValues, ...storedValues } as DefaultValues<Input>,
  });
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => engine.drafts.setDraft(key, values),
      }),
    [subscribe, engine, key],
  );
  return form;
}

import { useRef } from 'react';

import { useDevice } from '@/device/DeviceContext';

export type SendWithClientId = <Body extends object, Output>(
  body: Body,
  send: (body: Body & { clientId: string }) => Promise<Output>,
) => Promise<Output>;

/**
 * Adds a `clientId` to a request. The retry of a failed request keeps its id, so the server applies
 * it once. A changed request gets a new id, so the server cannot mistake it for the earlier one.
 */
export function useSendWithClientId(): SendWithClientId {
  const { createUuid } = useDevice();
  const clientIds = useRef(new Map<string, string>());
  return async (body, send) => {
    const key = JSON.stringify(body);
    const clientId = clientIds.current.get(key) ?? createUuid();
    clientIds.current.set(key, clientId);
    const output = await send({ ...body, clientId });
    clientIds.current.delete(key);
    return output;
  };
}

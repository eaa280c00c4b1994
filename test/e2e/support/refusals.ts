import { randomUUID } from 'node:crypto';

export function recallPacks(center, packs) {
  const recall = { type: 'recalled', reason: 'wet', note: 'Wet wrap' };
  return center.sendEvents(packs.map(({ barcode }) => ({ ...recall, barcode })));
}

/** Sends `event` as another device would, and expects the server to refuse it. */
export async function sendRefusedEvent(center, event) {
  const stamp = {
    clientId: randomUUID(),
    userId: center.admin.userId,
    at: new Date().toISOString(),
  };
  const { status } = await center.api.http.post(
    '/events',
    { events: [{ ...stamp, ...event }] },
    { validateStatus: null },
  );
  if (status !== 409)
    throw new Error(`Expected status 409 for the ${event.type} event, got ${status}`);
}

/** A dispatch to Emergency that arrives after its pack was recalled. */
export async function addRefusedDispatch(center, template = center.template) {
  const [pack] = await center.addSterilePacks(1, template);
  await recallPacks(center, [pack]);
  const handover = { counterpartName: 'Sun Yi', signatureMediaId: randomUUID() };
  await sendRefusedEvent(center, {
    type: 'dispatched',
    barcode: pack.barcode,
    deptId: center.department.id,
    ...handover,
  });
  return pack;
}

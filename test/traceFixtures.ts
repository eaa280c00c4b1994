import { Formatter } from '@/domain/formatter';

export const FORMATTER = new Formatter('en', 'Asia/Shanghai', 'CNY');

const ENTRY = {
  at: '2027-01-11T01:00Z',
  receivedAt: '2027-01-11T01:00Z',
  userName: 'Sun Yi',
  media: [],
};

export function buildEvent(type, values = {}) {
  return { ...ENTRY, id: type, clientId: type, type, details: {}, ...values };
}

export function buildRefusal(type, values = {}) {
  return {
    ...ENTRY,
    id: `refused-${type}`,
    clientId: `refused-${type}`,
    type,
    code: 'pack_state',
    ...values,
  };
}

export function buildUse(patientRef, values = {}) {
  const procedure = { procedureDate: '2027-01-11', theatre: 'Theatre 2' };
  return {
    id: patientRef,
    clientId: 'used',
    barcode: '000010000016',
    patientRef,
    ...procedure,
    ...values,
  };
}

export function buildCorrection(kind, values = {}) {
  return { ...ENTRY, id: kind, kind, previousRateCents: null, rateCents: null, ...values };
}

export function buildTrace(values = {}) {
  return {
    barcode: '000010000016',
    pack: { name: 'Suture set', status: 'used', items: [{ name: 'Forceps', qty: 3 }] },
    verdict: { level: 'green', findings: [] },
    events: [],
    refusedEvents: [],
    loads: [],
    dispatches: [],
    uses: [],
    corrections: [],
    issues: [],
    ...values,
  };
}

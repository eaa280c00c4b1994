import { createApiClient } from '@/lib/api/client';

/** The `yyyy-MM-dd` date `dayCount` days ago at a test center. */
export function getPastDate(dayCount) {
  const date = new Date(Date.now() - dayCount * 86_400_000);
  return date.toLocaleDateString('en-CA', { timeZone: 'Asia/Shanghai' });
}

export function addRoom(center, values = {}) {
  const defaults = {
    name: 'Sterile store',
    zone: 'sterile_store',
    thresholds: [{ metric: 'rh_pct', warnHigh: 55, alarmHigh: 60 }],
  };
  return center.api.post('/rooms', { body: { ...defaults, ...values } });
}

/** An API client that sends `key`, as a gateway does. */
export function connectGateway(key) {
  return createApiClient({ serverUrl: process.env.SERVER_URL, getToken: () => key });
}

export function postHumidity(api, room, value) {
  return api.post('/env-readings', { body: { roomId: room.id, metric: 'rh_pct', value } });
}

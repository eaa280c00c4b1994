import { describeVerdict } from './packFacts';
import { buildTimelineEntries } from './timelineEntries';
import {
  buildCorrection,
  buildEvent,
  buildRefusal,
  buildTrace,
  buildUse,
  FORMATTER,
} from '../../../test/traceFixtures';

function buildEntries(values) {
  return buildTimelineEntries(buildTrace(values), FORMATTER);
}

test('events keep the server’s order when a device’s clock was slow', () => {
  const events = [buildEvent('sterile'), buildEvent('used', { at: '2027-01-09T01:00Z' })];

  expect(buildEntries({ events }).map(({ key }) => key)).toEqual(['sterile', 'used']);
});

test('a refused event stands where the server received it', () => {
  const events = [
    buildEvent('recalled'),
    buildEvent('handover', { receivedAt: '2027-01-11T03:00Z' }),
  ];
  const refusedEvents = [buildRefusal('used', { receivedAt: '2027-01-11T02:00Z' })];

  const keys = buildEntries({ events, refusedEvents }).map(({ key }) => key);

  expect(keys).toEqual(['recalled', 'refused-used', 'handover']);
});

test('a short count gives the total and names the line', () => {
  const details = { countLines: [{ itemIndex: 0, expected: 3, actual: 2 }] };

  const [entry] = buildEntries({ events: [buildEvent('counted', { details })] });

  expect(entry).toMatchObject({ title: 'Counted, 2 of 3', details: 'Forceps: 2 of 3' });
});

test('a signature whose file has not arrived is pending', () => {
  const events = [buildEvent('dispatched', { signatureMediaId: 'media', signature: null })];

  expect(buildEntries({ events })[0].details).toBe('signature pending');
});

test('a void use stays in the timeline, marked', () => {
  const [entry] = buildEntries({
    events: [buildEvent('used')],
    uses: [buildUse('P-1001', { isVoid: true })],
    corrections: [buildCorrection('void_use', { correctedClientId: 'used' })],
  });

  expect(entry).toMatchObject({ title: 'Used', mark: 'void' });
});

test('a green verdict does not call an unsterilized pack passed', () => {
  const trace = buildTrace({ pack: { status: 'packed' } });

  expect(describeVerdict(trace).lines).toEqual(['This pack is not sterile yet.']);
});

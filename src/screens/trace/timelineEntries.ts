/** Words a trace's events, refused events and corrections as one timeline. */
import { type Formatter, joinDetails } from '@/domain/formatter';
import { formatLoadParams } from '@/domain/loadText';
import type {
  EventType,
  MediaRead,
  PackTrace,
  TracedCorrection,
  TracedCountLine,
  TracedDispatch,
  TracedEvent,
  TracedLoad,
  TracedRefusal,
  TracedUse,
} from '@/generated/api';
import { describeErrorCode } from '@/lib/api/errors';
import { i18n } from '@/locales/i18n';
import { type Appearance, PACK_STATUS_APPEARANCES, SECTION_APPEARANCES } from '@/theme/icons';

type StepType = Exclude<EventType, 'correction'>;

export interface TimelineEntry {
  key: string;
  appearance: Appearance;
  title: string;
  at: string;
  receivedAt: string;
  operator: string;
  sentByName?: string | null;
  details: string;
  notes: string[];
  mark?: 'refused' | 'corrected' | 'void';
  load?: TracedLoad;
  signature?: MediaRead | null;
  media: MediaRead[];
  lines?: TracedCountLine[];
  /** The use or the dispatch that this entry recorded, with its corrections applied. */
  use?: TracedUse;
  dispatch?: TracedDispatch;
}

const APPEARANCES: Record<StepType, Appearance> = {
  handover: { icon: 'keyboard-return', tone: 'orange' },
  collected: SECTION_APPEARANCES.Collect,
  counted: SECTION_APPEARANCES.Count,
  wash_start: { icon: 'play-outline', tone: 'orange' },
  washed: SECTION_APPEARANCES.Wash,
  wash_failed: { icon: 'dishwasher-alert', tone: 'red' },
  packed: SECTION_APPEARANCES.Pack,
  rewash: { icon: 'restore', tone: 'amber' },
  steril_start: { icon: 'play-outline', tone: 'blue' },
  sterile: SECTION_APPEARANCES.Sterilize,
  quarantined: PACK_STATUS_APPEARANCES.quarantined,
  dispatched: SECTION_APPEARANCES.Dispatch,
  used: SECTION_APPEARANCES.ReportUse,
  recalled: PACK_STATUS_APPEARANCES.recalled,
  expired: PACK_STATUS_APPEARANCES.expired,
};
const RESULT_TYPES: EventType[] = ['washed', 'wash_failed', 'sterile', 'quarantined'];

function describeUse(use: TracedUse, at: string, formatter: Formatter): string {
  const date = formatter.formatDate(use.procedureDate);
  return joinDetails(
    i18n.t('trace.entry.patient', { ref: use.patientRef }),
    use.theatre,
    use.procedureDate !== formatter.formatIsoDate(at) &&
      i18n.t('trace.entry.procedureOn', { date }),
  );
}

function describeCounterpart(type: EventType | null, name?: string | null): string {
  if (!name) return '';
  return i18n.t(`trace.entry.${type === 'dispatched' ? 'receivedBy' : 'handedOverBy'}`, { name });
}

function describePacking({ details, userName, packerName, checkerName }: TracedEvent): string {
  return joinDetails(
    packerName !== userName && i18n.t('trace.entry.packedBy', { name: packerName }),
    details.packerId === details.checkerId
      ? i18n.t('trace.entry.selfChecked')
      : i18n.t('trace.entry.checkedBy', { name: checkerName }),
    details.materialName,
    details.isNewStock && i18n.t('trace.entry.newStock'),
  );
}

/** The part of an entry that applied and refused events share. */
function buildCommonEntry(
  trace: PackTrace,
  source: TracedEvent | TracedRefusal,
  formatter: Formatter,
): Omit<TimelineEntry, 'appearance' | 'title'> {
  const { clientId, at } = source;
  const use = trace.uses.find((record) => record.clientId === clientId);
  const dispatch = trace.dispatches.find((record) => record.clientId === clientId);
  const isCorrected = trace.corrections.some((record) => record.correctedClientId === clientId);
  const counterpartName =
    'details' in source ? source.details.counterpartName : source.counterpartName;
  return {
    key: String(source.id),
    at,
    receivedAt: source.receivedAt,
    operator: source.userName ?? i18n.t('trace.entry.automatic'),
    sentByName: source.sentByName,
    details: joinDetails(
      use && describeUse(use, at, formatter),
      describeCounterpart(source.type, counterpartName),
      source.signatureMediaId && !source.signature && i18n.t('trace.entry.signaturePending'),
    ),
    notes: source.note ? [source.note] : [],
    mark: (use ?? dispatch)?.isVoid ? 'void' : isCorrected ? 'corrected' : undefined,
    signature: source.signature,
    media: source.media,
    use,
    dispatch,
  };
}

function buildEventEntry(
  trace: PackTrace,
  event: TracedEvent,
  type: StepType,
  formatter: Formatter,
): TimelineEntry {
  const entry = buildCommonEntry(trace, event, formatter);
  const { problem, rewashReason, recallReason, isWetOrTorn } = event.details;
  const items = trace.pack?.items ?? [];
  const differences = event.details.countLines ?? [];
  const expected = items.reduce((sum, item) => sum + item.qty, 0);
  const actual = differences.reduce((sum, line) => sum + line.actual - line.expected, expected);
  const department = entry.dispatch?.deptName ?? event.deptName ?? i18n.t('trace.entry.store');
  const load = trace.loads.find(({ id }) => id === event.loadId);
  const reason = rewashReason ?? recallReason;
  const hasProblem = Boolean(problem) || differences.length > 0;
  return {
    ...entry,
    appearance: hasProblem ? { ...APPEARANCES[type], tone: 'amber' } : APPEARANCES[type],
    title: i18n.t(`trace.event.${type}`, { department, actual, expected }),
    load,
    lines: event.lines,
    details: joinDetails(
      entry.details,
      type === 'packed' && describePacking(event),
      problem && i18n.t(`trace.entry.problem.${problem}`),
      ...differences.map((line) =>
        i18n.t('trace.entry.difference', { ...line, name: items[line.itemIndex]?.name }),
      ),
      reason && i18n.t(`trace.entry.reason.${reason}`),
      isWetOrTorn && i18n.t('trace.entry.wetOrTorn'),
      load && RESULT_TYPES.includes(type) && formatLoadParams(load.reachedParams, formatter),
    ),
  };
}

function buildRefusalEntry(
  trace: PackTrace,
  refusal: TracedRefusal,
  formatter: Formatter,
): TimelineEntry {
  const entry = buildCommonEntry(trace, refusal, formatter);
  const { resolution, resolutionNote } = refusal;
  const namedTypes = ['collected', 'counted', 'packed', 'dispatched', 'used'] as const;
  const type = namedTypes.find((namedType) => namedType === refusal.type) ?? 'other';
  const department =
    entry.dispatch?.deptName ?? refusal.deptName ?? i18n.t('trace.entry.unknownDepartment');
  const decision =
    (resolution === 'happened' || resolution === 'mistake') &&
    i18n.t(`trace.refusal.${resolution}`, { name: refusal.resolvedByName });
  return {
    ...entry,
    appearance: { icon: 'cloud-alert-outline', tone: refusal.issueId ? 'red' : 'amber' },
    title: i18n.t(`trace.refusal.${type}`, { department }),
    mark: entry.mark === 'void' ? 'void' : 'refused',
    notes: [
      describeErrorCode(refusal.code),
      ...entry.notes,
      ...(decision ? [joinDetails(decision, resolutionNote)] : []),
    ],
  };
}

function buildCorrectionEntry(correction: TracedCorrection, formatter: Formatter): TimelineEntry {
  const { previousPatientRef, previousDeptName, previousRateCents, rateCents } = correction;
  const hasNewRate =
    previousRateCents !== null && rateCents !== null && previousRateCents !== rateCents;
  return {
    key: correction.id,
    appearance: { icon: 'pencil-outline', tone: 'indigo' },
    title: i18n.t(`trace.correction.title.${correction.kind}`),
    at: correction.at,
    receivedAt: correction.at,
    operator: correction.userName,
    details: joinDetails(
      previousPatientRef && `${previousPatientRef} → ${correction.patientRef}`,
      previousDeptName && `${previousDeptName} → ${correction.deptName}`,
      hasNewRate &&
        `${formatter.formatMoney(previousRateCents)} → ${formatter.formatMoney(rateCents)}`,
    ),
    notes: correction.note ? [correction.note] : [],
    media: [],
  };
}

/** Oldest first, in the order in which the server received them. */
export function buildTimelineEntries(trace: PackTrace, formatter: Formatter): TimelineEntry[] {
  const entries = trace.events.flatMap((event) =>
    event.type === 'correction' ? [] : buildEventEntry(trace, event, event.type, formatter),
  );
  const otherEntries = [
    ...trace.refusedEvents.map((refusal) => buildRefusalEntry(trace, refusal, formatter)),
    ...trace.corrections.map((correction) => buildCorrectionEntry(correction, formatter)),
  ];
  // Inserting the others, in place of sorting everything, keeps the server's order of events.
  for (const entry of otherEntries) {
    const time = Date.parse(entry.receivedAt);
    const index = entries.findLastIndex(({ receivedAt }) => Date.parse(receivedAt) <= time);
    entries.splice(index + 1, 0, entry);
  }
  return entries;
}

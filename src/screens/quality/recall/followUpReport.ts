import type { RecallNames } from '@/components/recall/useRecallNames';
import { formatBarcode } from '@/domain/barcodes';
import { type Formatter, joinDetails } from '@/domain/formatter';
import { formatIssueTitle } from '@/domain/issues';
import type { FollowUpPatient, FollowUpUse, IssueDetail, RecallProgress } from '@/generated/api';
import type { Report, ReportBlock, ReportCell } from '@/lib/documents/report/types';
import { i18n } from '@/locales/i18n';

export interface FollowUpContent {
  issue: IssueDetail;
  /** Undefined for an issue that is no recall. */
  progress: RecallProgress | undefined;
  patients: FollowUpPatient[];
}

export function formatPatientDepartment(deptId: string | null, names: RecallNames): string {
  return deptId ? names.getLocationName(deptId) : i18n.t('recall.followUp.unknownDepartment');
}

function buildFacts(
  { issue, progress, patients }: FollowUpContent,
  names: RecallNames,
  formatter: Formatter,
): ReportBlock {
  const opened = joinDetails(
    formatter.formatDateTime(issue.createdAt),
    names.getStaffName(issue.createdBy),
  );
  const retrieval =
    progress &&
    i18n.t('recall.progress.groupCount', {
      retrieved: progress.retrievedCount,
      total: progress.retrievedCount + progress.toFetchCount,
    });
  const facts = [
    { label: i18n.t('recall.followUp.report.opened'), value: opened },
    { label: i18n.t('quality.list.status'), value: i18n.t(`quality.status.${issue.status}`) },
    { label: i18n.t('recall.followUp.title'), value: String(patients.length) },
    { label: i18n.t('recall.progress.retrieved'), value: retrieval ?? '' },
  ];
  return { kind: 'facts', facts: facts.filter(({ value }) => value) };
}

function buildPackCell(use: FollowUpUse): ReportCell {
  const flags = joinDetails(
    use.isImplant && i18n.t('terms.implant'),
    use.isRefused && i18n.t('recall.followUp.refusedUse'),
  );
  return {
    text: use.packName ?? i18n.t('recall.followUp.unknownPack'),
    details: [formatBarcode(use.barcode), flags].filter(Boolean),
  };
}

function buildPatientTable(
  patients: FollowUpPatient[],
  names: RecallNames,
  formatter: Formatter,
): ReportBlock {
  if (patients.length === 0) return { kind: 'paragraph', text: i18n.t('recall.followUp.none') };
  return {
    kind: 'table',
    columns: [
      { title: i18n.t('recall.followUp.report.patient'), weight: 3 },
      { title: i18n.t('recall.followUp.report.procedure'), weight: 2.5 },
      { title: i18n.t('recall.followUp.report.pack'), weight: 3.5 },
      { title: i18n.t('recall.followUp.report.outcome'), weight: 4 },
    ],
    // Every row repeats its patient, because a page can break between two uses.
    rows: patients.flatMap(({ patientRef, deptId, uses }) =>
      uses.map((use) => [
        { text: patientRef, isStrong: true, details: [formatPatientDepartment(deptId, names)] },
        { text: formatter.formatDate(use.procedureDate), details: [use.theatre] },
        buildPackCell(use),
        '',
      ]),
    ),
  };
}

function buildPackSection(
  progress: RecallProgress | undefined,
  list: 'toFetch' | 'useNotReported',
  names: RecallNames,
  formatter: Formatter,
): ReportBlock[] {
  const rows = (progress?.groups ?? []).flatMap((group) =>
    group[list].map((pack) => [
      names.getLocationName(group.deptId),
      pack.name,
      formatBarcode(pack.barcode),
      pack.returnedAt ? formatter.formatDateTime(pack.returnedAt) : '',
    ]),
  );
  if (rows.length === 0) return [];
  const columns = [
    { title: i18n.t('terms.department'), weight: 3 },
    { title: i18n.t('recall.followUp.report.pack'), weight: 4 },
    { title: i18n.t('recall.followUp.report.barcode'), weight: 3 },
    { title: i18n.t('recall.followUp.report.returnedAt'), weight: 3 },
  ];
  const title = list === 'toFetch' ? 'recall.progress.toFetch' : 'recall.progress.notReported';
  return [
    { kind: 'heading', text: i18n.t(title) },
    { kind: 'table', columns, rows },
  ];
}

function buildLoadSection(
  { loads }: IssueDetail,
  names: RecallNames,
  formatter: Formatter,
): ReportBlock[] {
  if (loads.length === 0) return [];
  const columns = [
    { title: i18n.t('quality.report.load'), weight: 4 },
    { title: i18n.t('recall.followUp.report.program'), weight: 4 },
    { title: i18n.t('recall.followUp.report.startedAt'), weight: 3.5 },
    { title: i18n.t('recall.followUp.report.packCount'), weight: 1.5, isNumeric: true },
  ];
  const rows = loads.map((load) => [
    names.getLoadName(load),
    load.program,
    formatter.formatDateTime(load.startedAt),
    String(load.packCount),
  ]);
  return [
    { kind: 'heading', text: i18n.t('quality.detail.loads') },
    { kind: 'table', columns, rows },
  ];
}

export function buildFollowUpReport(
  content: FollowUpContent,
  names: RecallNames,
  formatter: Formatter,
): Report {
  const { issue, progress, patients } = content;
  const title = formatIssueTitle(issue);
  const lines = [issue.description ?? '', i18n.t('recall.followUp.report.confidential')];
  return {
    title: i18n.t('recall.followUp.report.title'),
    subtitle: joinDetails(title, formatter.formatDate(issue.createdAt)),
    blocks: [
      { kind: 'notice', tone: 'red', title, lines: lines.filter(Boolean) },
      buildFacts(content, names, formatter),
      { kind: 'heading', text: i18n.t('recall.followUp.title') },
      buildPatientTable(patients, names, formatter),
      ...buildPackSection(progress, 'useNotReported', names, formatter),
      ...buildPackSection(progress, 'toFetch', names, formatter),
      ...buildLoadSection(issue, names, formatter),
    ],
  };
}

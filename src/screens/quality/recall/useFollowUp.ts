import { useMutation, type UseQueryResult } from '@tanstack/react-query';

import { useRecallNames } from '@/components/recall/useRecallNames';
import { isRecallOrigin } from '@/domain/issues';
import { describeError } from '@/lib/api/errors';
import { buildReport } from '@/lib/documents/report/buildReport';
import { useDocuments } from '@/state/documents';
import { useFormatter } from '@/state/formatter';
import { useIssue } from '@/state/issues';
import { useFollowUpList, useRecallProgress } from '@/state/recalls';
import { useReportFrame } from '@/state/reportFrame';
import { showToast } from '@/state/toast';

import { buildFollowUpReport, type FollowUpContent } from './followUpReport';

interface FollowUp {
  content: FollowUpContent | undefined;
  /** The read that the screen waits for, or the last one once all have answered. */
  query: UseQueryResult;
  isExporting: boolean;
  exportPdf(): void;
}

export function useFollowUp(issueId: string): FollowUp {
  const formatter = useFormatter();
  const names = useRecallNames();
  const frame = useReportFrame();
  const { sharePdf } = useDocuments();
  const issueQuery = useIssue(issueId);
  const issue = issueQuery.data;
  const isRecall = issue !== undefined && isRecallOrigin(issue.origin);
  const progressQuery = useRecallProgress(issueId, isRecall);
  const progress = progressQuery.data;
  const blockingQuery = isRecall ? progressQuery : issueQuery;
  const listQuery = useFollowUpList(issueId, blockingQuery.data ? (progress?.useCount ?? 0) : null);
  const content = issue && listQuery.data && { issue, progress, patients: listQuery.data.patients };

  // The list is read again, so that the document is current and its export is audited.
  const pdfExport = useMutation({
    mutationFn: async () => {
      const { data } = await listQuery.refetch({ throwOnError: true });
      if (!content || !data) return;
      const report = buildFollowUpReport({ ...content, patients: data.patients }, names, formatter);
      await sharePdf(buildReport(report, frame));
    },
    onError: (error) => showToast(describeError(error)),
  });

  return {
    content,
    query: blockingQuery.data ? listQuery : blockingQuery,
    isExporting: pdfExport.isPending,
    exportPdf: () => pdfExport.mutate(),
  };
}

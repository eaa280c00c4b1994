/** Each export reads the server again, so that a document never states a cached result as current. */
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useDevice } from '@/device/DeviceContext';
import type { ApiClient } from '@/lib/api/client';
import { describeError } from '@/lib/api/errors';
import { fetchAllItems } from '@/lib/api/pagination';
import { buildReport } from '@/lib/documents/report/buildReport';
import type { Report } from '@/lib/documents/report/types';
import { useDocuments } from '@/state/documents';
import { useFormatter } from '@/state/formatter';
import { useApi } from '@/state/mutations';
import { useReportFrame } from '@/state/reportFrame';
import { showToast } from '@/state/toast';
import { type LoadFilters, type PatientFilters, readPatientUses } from '@/state/traces';

import {
  type ReportAttachment,
  downloadImages,
  listLoadAttachments,
  listPackAttachments,
  type ReportContext,
} from './attachments';
import { buildLoadLog, buildLoadRecord } from './loadReports';
import { buildPackReport } from './packReport';
import { buildPatientReport } from './patientReport';

type Export = UseMutationResult<void, Error, void>;
type ContextLoader = (attachments: ReportAttachment[]) => Promise<ReportContext>;

const LOAD_LOG_PAGING = { limit: 200, maxItemCount: 2000 };
const PATIENT_REPORT_PAGING = { limit: 50, maxItemCount: 300 };

function useExport(
  action: 'sharePdf' | 'printDocument',
  createReport: (api: ApiClient, loadContext: ContextLoader) => Promise<Report>,
): Export {
  const api = useApi();
  const { files } = useDevice();
  const documents = useDocuments();
  const formatter = useFormatter();
  const frame = useReportFrame();
  const loadContext: ContextLoader = async (attachments) => ({
    formatter,
    images: await downloadImages(attachments, (mediaId) =>
      files.downloadDataUri(api.getRemoteFile(`/media/${mediaId}`)),
    ),
  });
  return useMutation({
    mutationFn: async () =>
      documents[action](buildReport(await createReport(api, loadContext), frame)),
    onError: (error) => showToast(describeError(error)),
  });
}

export function usePackHistoryExport(barcode: string): Export {
  const formatter = useFormatter();
  return useExport('sharePdf', async (api, loadContext) => {
    const trace = await api.get('/trace/pack/{barcode}', { path: { barcode } });
    return buildPackReport(trace, await loadContext(listPackAttachments(trace, formatter)));
  });
}

export function usePatientReportExport(filters: PatientFilters, scope: string): Export {
  const formatter = useFormatter();
  return useExport('sharePdf', async (api, loadContext) => {
    const items = await fetchAllItems(
      (paging) => readPatientUses(api, { ...filters, ...paging }),
      PATIENT_REPORT_PAGING,
    );
    const attachments = items.flatMap(({ trace }) => listPackAttachments(trace, formatter));
    const search = { scope, isOnePatient: Boolean(filters.ref) };
    return buildPatientReport(items, search, await loadContext(attachments));
  });
}

export function useLoadRecordPrint(loadId: string): Export {
  return useExport('printDocument', async (api, loadContext) => {
    const load = await api.get('/loads/{load_id}', { path: { load_id: loadId } });
    return buildLoadRecord(load, await loadContext(listLoadAttachments(load)));
  });
}

export function useLoadLogPrint(filters: LoadFilters, scope: string): Export {
  const formatter = useFormatter();
  return useExport('printDocument', async (api) => {
    const loads = await fetchAllItems(
      (paging) => api.get('/loads', { query: { ...filters, ...paging } }),
      LOAD_LOG_PAGING,
    );
    return buildLoadLog(loads, scope, formatter);
  });
}

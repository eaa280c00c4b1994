import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useDevice } from '@/device/DeviceContext';
import { describeError } from '@/lib/api/errors';
import { getLanguage } from '@/locales/i18n';

import { useApi } from './mutations';
import { showToast } from './toast';

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const DOWNLOAD_TIMEOUT_MS = 120_000;

interface SpreadsheetRequest {
  path: string;
  query?: object;
  /** The file name without its extension. */
  title: string;
}

/** Downloads a workbook in the app's language and opens the share sheet. A failure is shown. */
export function useSpreadsheetSharing(): UseMutationResult<void, Error, SpreadsheetRequest> {
  const { http } = useApi();
  const { documents } = useDevice();
  return useMutation({
    async mutationFn({ path, query, title }: SpreadsheetRequest) {
      const { data } = await http.get<ArrayBuffer>(path, {
        params: { ...query, language: getLanguage() },
        responseType: 'arraybuffer',
        timeout: DOWNLOAD_TIMEOUT_MS,
      });
      await documents.shareBytes(new Uint8Array(data), `${title}.xlsx`, XLSX_MIME_TYPE);
    },
    onError: (error) => showToast(describeError(error)),
  });
}

import { useTranslation } from 'react-i18next';

import { useDevice } from '@/device/DeviceContext';
import type { HtmlDocument } from '@/device/types';

import { showToast } from './toast';

interface DocumentActions {
  printDocument(document: HtmlDocument): Promise<void>;
  sharePdf(document: HtmlDocument): Promise<void>;
}

/** The actions never reject: a failure is shown to the user. */
export function useDocuments(): DocumentActions {
  const { documents } = useDevice();
  const { t } = useTranslation();
  const showFailure = () => showToast(t('common.printFailed'));
  return {
    printDocument: (document) => documents.printDocument(document).catch(showFailure),
    sharePdf: (document) => documents.sharePdf(document).catch(showFailure),
  };
}

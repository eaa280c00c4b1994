import { useTranslation } from 'react-i18next';

import type { ReportFrame } from '@/lib/documents/report/types';
import { useSession } from '@/security/useSession';

import { useFormatter } from './formatter';
import { useCurrentTime } from './time';

/** The center, author, time and page numbers that every A4 report carries. */
export function useReportFrame(): ReportFrame {
  const { t } = useTranslation();
  const { user } = useSession();
  const formatter = useFormatter();
  const time = formatter.formatDateTime(useCurrentTime());
  return {
    centerName: user.center.name,
    byline: t('common.reportByline', { name: user.displayName, time }),
    languageTag: formatter.language === 'zh' ? 'zh-CN' : 'en',
    formatPageNumber: (pageNumber, pageCount) => t('common.pageNumber', { pageNumber, pageCount }),
  };
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderAction } from '@/components/layout/HeaderAction';
import { buildReport } from '@/lib/documents/report/buildReport';
import type { Report } from '@/lib/documents/report/types';
import { useDocuments } from '@/state/documents';
import { useReportFrame } from '@/state/reportFrame';
import { useSpreadsheetSharing } from '@/state/spreadsheets';

interface ExportActionsProps {
  /** Undefined until the figures have loaded. The workbook gets the PDF's name. */
  buildDocument: (() => Report) | undefined;
  spreadsheetPath: string;
  month: string;
}

export function ExportActions(props: ExportActionsProps): ReactElement {
  const { buildDocument, spreadsheetPath, month } = props;
  const { t } = useTranslation();
  const { sharePdf } = useDocuments();
  const frame = useReportFrame();
  const spreadsheet = useSpreadsheetSharing();

  function shareSpreadsheet({ title, subtitle }: Report): void {
    spreadsheet.mutate({ path: spreadsheetPath, query: { month }, title: `${title} ${subtitle}` });
  }

  return (
    <>
      <HeaderAction
        icon="file-excel-outline"
        label={t('costs.exportSpreadsheet')}
        isDisabled={!buildDocument}
        isBusy={spreadsheet.isPending}
        onPress={() => buildDocument && shareSpreadsheet(buildDocument())}
      />
      <HeaderAction
        icon="file-pdf-box"
        label={t('common.exportPdf')}
        isDisabled={!buildDocument}
        onPress={() => buildDocument && void sharePdf(buildReport(buildDocument(), frame))}
      />
    </>
  );
}

import type { DocumentService, HtmlDocument } from '@/device/types';

import { logDeviceOutput } from './deviceLog';

function openPrintDialog({ title, html, pageWidthMm, pageHeightMm }: HtmlDocument): void {
  // Playwright cannot dismiss a print dialog. It reads the document from the device log.
  if (navigator.webdriver) return;
  const frame = document.createElement('iframe');
  frame.title = title;
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame.srcdoc = `${html}<style>@page { size: ${pageWidthMm}mm ${pageHeightMm}mm }</style>`;
  frame.onload = () => {
    frame.contentWindow?.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
    frame.contentWindow?.print();
  };
  document.body.append(frame);
}

export const documents: DocumentService = {
  async printDocument(htmlDocument) {
    logDeviceOutput({ kind: 'print', document: htmlDocument });
    openPrintDialog(htmlDocument);
  },
  async sharePdf(htmlDocument) {
    logDeviceOutput({ kind: 'pdf', document: htmlDocument });
    openPrintDialog(htmlDocument);
  },
  async shareBytes(bytes, fileName, mimeType) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};

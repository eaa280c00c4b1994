import type { HtmlDocument } from '@/device/types';

import { html, renderHtmlPage } from './html';

const WIDTH_MM = 60;
const HEIGHT_MM = 40;

// A sticker is slightly shorter than its page, so that rounding never adds an empty page.
const CSS = `
  body { width: ${WIDTH_MM}mm; color: black }
  section {
    height: ${HEIGHT_MM - 0.5}mm; padding: 3mm; overflow: hidden;
    display: flex; flex-direction: column; justify-content: space-between;
  }
  section + section { break-before: page }
  h1, p { max-height: 2.4em; line-height: 1.2; overflow: hidden; overflow-wrap: anywhere }
  h1 { font-size: 11pt }
  p { font-size: 8pt }
  .cycle { font-size: 20pt; font-weight: 700; white-space: nowrap }
  .date { padding-top: 1mm; border-top: 0.3mm solid; font-size: 11pt; font-weight: 700 }
`;

export interface LoadStickerText {
  machineName: string;
  cycle: string;
  program: string;
  date: string;
}

/** One sticker for each pack of a load, on the same stock as pack labels. */
export function buildLoadStickers(text: LoadStickerText, stickerCount: number): HtmlDocument {
  const title = `${text.machineName} ${text.cycle}`;
  const sticker = html`<section>
    <h1>${text.machineName}</h1>
    <p class="cycle">${text.cycle}</p>
    <p>${text.program}</p>
    <p class="date">${text.date}</p>
  </section>`;
  const stickers = Array.from({ length: stickerCount }, () => sticker);
  return {
    title,
    html: renderHtmlPage(title, CSS, stickers),
    pageWidthMm: WIDTH_MM,
    pageHeightMm: HEIGHT_MM,
  };
}

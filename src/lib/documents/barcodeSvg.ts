import JsBarcode from 'jsbarcode';

import { type Html, html } from './html';

/** Draws `barcode` as Code 128, stretched to the size that CSS gives the `svg` element. */
export function renderBarcodeSvg(barcode: string): Html {
  const target: { encodings?: { data: string }[] } = {};
  JsBarcode(target, barcode, { format: 'CODE128' });
  const modules = (target.encodings ?? []).map((encoding) => encoding.data).join('');
  const path = [...modules.matchAll(/1+/g)]
    .map((bar) => `M${bar.index} 0h${bar[0].length}v1h-${bar[0].length}z`)
    .join('');
  return html`<svg
    viewBox="0 0 ${modules.length} 1"
    preserveAspectRatio="none"
    shape-rendering="crispEdges"
  >
    <path d="${path}" />
  </svg>`;
}

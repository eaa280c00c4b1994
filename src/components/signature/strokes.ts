import { html } from '@/lib/documents/html';

/** Strokes are stored in these units, so that they survive a rotation. */
export const CANVAS_WIDTH = 320;
export const CANVAS_HEIGHT = 140;
export const STROKE_WIDTH = 2.2;

export function buildSignatureDataUri(strokes: readonly string[]): string {
  const svg = html`<svg
    xmlns="http://www.w3.org/2000/svg"
    viewBox="0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}"
  >
    <path d="${strokes.join('')}" fill="none" stroke="black" stroke-width="${STROKE_WIDTH}" />
  </svg>`;
  return `data:image/svg+xml;base64,${btoa(svg.markup)}`;
}

import { lightColors, lightTones } from '@/theme/colors';

/** In millimetres. The fragments' heights are computed from the same values as the style sheet. */
export const METRICS = {
  margin: 14,
  headerHeight: 22,
  footerHeight: 18,
  fontSize: 3,
  lineHeight: 4.3,
  cellPadding: 1.2,
  cellGap: 2.5,
  border: 0.3,
  blockGap: 3,
  noticePadding: 3,
  title: { fontSize: 6.4, lineHeight: 8.5, paddingTop: 0 },
  heading: { fontSize: 4.2, lineHeight: 6, paddingTop: 4 },
  minorHeading: { fontSize: 3.3, lineHeight: 5, paddingTop: 2 },
  imageHeight: { signature: 20, photo: 55 },
} as const;

/** A page that is exactly as high as the paper can spill onto a blank one through rounding. */
export const PAGE_SLACK_MM = 2;

export function buildStyleSheet(widthMm: number, heightMm: number): string {
  const { margin, border } = METRICS;
  const toneRules = Object.entries(lightTones).map(
    ([tone, { text, fill, border: borderColor }]) =>
      `.${tone} { color: ${text} }
      .notice.${tone} { background: ${fill}; border-color: ${borderColor} }`,
  );
  const headingRules = (['title', 'heading', 'minorHeading'] as const).map((name) => {
    const { fontSize, lineHeight, paddingTop } = METRICS[name];
    return `.${name} { font-size: ${fontSize}mm; line-height: ${lineHeight}mm; font-weight: 700;
      padding-top: ${paddingTop}mm; color: ${lightColors.heading} }`;
  });
  return `
    @page { margin: 0 }
    * { box-sizing: border-box }
    body { width: ${widthMm}mm; margin: 0; color: ${lightColors.text};
      font: ${METRICS.fontSize}mm/${METRICS.lineHeight}mm Helvetica, Roboto, Arial, sans-serif;
      -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact }
    .page { position: relative; min-height: ${heightMm - PAGE_SLACK_MM}mm;
      padding: ${METRICS.headerHeight}mm ${margin}mm 10mm }
    .page + .page { page-break-before: always }
    header, footer { position: absolute; left: ${margin}mm; right: ${margin}mm; display: flex;
      justify-content: space-between; color: ${lightColors.muted}; white-space: nowrap }
    header { top: 10mm; padding-bottom: 2mm; border-bottom: 0.5mm solid ${lightColors.heading} }
    footer { bottom: 7mm }
    header > *, footer > * { overflow: hidden; text-overflow: ellipsis }
    header > b { color: ${lightColors.heading}; padding-right: 4mm }
    footer > :last-child { flex: none; padding-left: 4mm }
    .line { white-space: pre-wrap; overflow-wrap: anywhere }
    .line:empty::before { content: ' ' }
    .row { display: flex; padding: ${METRICS.cellPadding}mm 0;
      border-bottom: ${border}mm solid ${lightColors.divider} }
    .row.head { background: ${lightTones.indigo.fill}; color: ${lightColors.heading} }
    .row.plain { border-color: transparent }
    .cell { flex: none; padding: 0 ${METRICS.cellGap / 2}mm }
    .numeric { text-align: right }
    .strong { font-weight: 700 }
    .muted { color: ${lightColors.muted} }
    .notice { padding: ${METRICS.noticePadding}mm; border: ${border}mm solid; border-radius: 2mm }
    img { display: block; width: 100%; object-fit: contain; border-radius: 1.5mm;
      border: ${border}mm solid ${lightColors.border} }
    ${[...toneRules, ...headingRules].join('\n')}`;
}

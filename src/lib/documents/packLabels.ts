import type { HtmlDocument } from '@/device/types';
import { formatBarcode } from '@/domain/barcodes';
import { type Formatter, joinDetails } from '@/domain/formatter';
import type { PackRead } from '@/generated/api';
import { i18n } from '@/locales/i18n';

import { renderBarcodeSvg } from './barcodeSvg';
import { type Html, html, renderHtmlPage } from './html';

const LABEL_WIDTH_MM = 60;
const LABEL_HEIGHT_MM = 40;

/** The 101 modules of a 12-digit code at 0.375 mm, which is 3 dots on a 203 dpi printer. */
const BARCODE_WIDTH_MM = 37.875;

// A label is slightly lower than its page, so that rounding never adds a blank page.
const LABEL_CSS = `
  body { width: ${LABEL_WIDTH_MM}mm; font-size: 6pt; line-height: 1.2 }
  section { height: 39.4mm; padding: 2mm 2.7mm 0; overflow: hidden }
  section + section { break-before: page; page-break-before: always }
  header { display: flex; gap: 1.5mm; height: 12.4mm; overflow: hidden }
  .titles { flex: 1; min-width: 0 }
  h1 { font-size: 10.5pt; line-height: 1.12; max-height: 9.6mm; overflow: hidden; overflow-wrap: anywhere }
  h1.long { font-size: 7.5pt; max-height: 9mm }
  p { white-space: nowrap; overflow: hidden; text-overflow: ellipsis }
  .flag { margin-bottom: 0.6mm; padding: 0.5mm 1mm; background: black; color: white; font-weight: bold; text-align: center; text-transform: uppercase }
  .facts { display: flex; align-items: center; gap: 1.5mm; height: 8mm; border: solid black; border-width: 0.25mm 0 }
  .expiry { text-align: right }
  .expiry b { font-size: 10pt }
  svg { display: block; width: ${BARCODE_WIDTH_MM}mm; height: 10mm; margin: 2.4mm auto 0.5mm }
  .code { font: 7.5pt Menlo, "Roboto Mono", monospace; text-align: center }
`;

/** Beyond this width, in Latin characters, a name needs the smaller type to fit. */
const MAX_LARGE_NAME_WIDTH = 36;

export interface LabelContext {
  formatter: Formatter;
  getDepartmentName(departmentId: string | null): string;
  getStaffName(userId: string | null): string;
}

interface LabelContent {
  pack: PackRead;
  subtitle: string;
  flags: (string | false)[];
  facts: Html;
}

function renderLabel({ pack, subtitle, flags, facts }: LabelContent): Html {
  const nameWidth = pack.name.replace(/[\u2E80-\uFFEF]/g, '  ').length;
  return html`<section>
    <header>
      <div class="titles">
        <h1 class="${nameWidth > MAX_LARGE_NAME_WIDTH && 'long'}">${pack.name}</h1>
        <p>${subtitle}</p>
      </div>
      <div>${flags.map((flag) => flag && html`<p class="flag">${flag}</p>`)}</div>
    </header>
    <div class="facts">${facts}</div>
    ${renderBarcodeSvg(pack.barcode)}
    <p class="code">${formatBarcode(pack.barcode)}</p>
  </section>`;
}

function buildLabelDocument(title: string, labels: LabelContent[]): HtmlDocument {
  return {
    title,
    html: renderHtmlPage(title, LABEL_CSS, labels.map(renderLabel)),
    pageWidthMm: LABEL_WIDTH_MM,
    pageHeightMm: LABEL_HEIGHT_MM,
  };
}

/** One 60 × 40 mm page a pack. */
export function buildPackLabels(packs: readonly PackRead[], context: LabelContext): HtmlDocument {
  const { formatter, getDepartmentName, getStaffName } = context;
  const labels = packs.map((pack): LabelContent => {
    const { packedAt, expiresAt } = pack;
    if (!packedAt || !expiresAt)
      throw new Error(`Pack ${pack.barcode} has no packedAt or expiresAt`);
    return {
      pack,
      subtitle: joinDetails(getDepartmentName(pack.ownerDeptId), pack.materialName),
      flags: [
        pack.isImplant && i18n.t('terms.implant'),
        pack.isIncomplete && i18n.t('terms.incomplete'),
      ],
      facts: html`<div class="titles">
          <p>${i18n.t('pack.label.packed', { date: formatter.formatIsoDate(packedAt) })}</p>
          <p>${getStaffName(pack.packerId)} / ${getStaffName(pack.checkerId)}</p>
        </div>
        <div class="expiry">
          <p>${i18n.t('pack.label.expires', { time: formatter.formatTime(expiresAt) })}</p>
          <b>${formatter.formatIsoDate(expiresAt)}</b>
        </div>`,
    };
  });
  return buildLabelDocument(i18n.t('pack.label.title'), labels);
}

/** Tickets that travel with unlabelled sets from Collect to Pack. */
export function buildRoutingTickets(
  packs: readonly PackRead[],
  context: LabelContext,
): HtmlDocument {
  const title = i18n.t('collect.ticket.title');
  const tickets = packs.map((pack) => ({
    pack,
    subtitle: context.getDepartmentName(pack.ownerDeptId),
    flags: [i18n.t('collect.ticket.notSterile')],
    facts: html`<p class="titles"><b>${title}</b></p>
      <p>${context.formatter.formatDateTime(pack.statusChangedAt)}</p>`,
  }));
  return buildLabelDocument(title, tickets);
}

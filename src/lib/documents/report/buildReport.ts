import type { HtmlDocument } from '@/device/types';

import { escapeHtml } from '../html';
import { buildFragments, buildHeading } from './fragments';
import { buildStyleSheet, METRICS, PAGE_SLACK_MM } from './styles';
import type { Fragment, Report, ReportFrame } from './types';

const A4_SHORT_SIDE_MM = 210;
const A4_LONG_SIDE_MM = 297;

function sumHeights(fragments: Fragment[]): number {
  return fragments.reduce((sum, fragment) => sum + fragment.heightMm, 0);
}

function groupInseparableFragments(fragments: Fragment[]): Fragment[][] {
  const groups: Fragment[][] = [];
  for (const fragment of fragments) {
    const group = groups.at(-1);
    if (group?.at(-1)?.keepsWithNext && !fragment.startsPage) group.push(fragment);
    else groups.push([fragment]);
  }
  return groups;
}

function splitIntoPages(fragments: Fragment[], contentHeightMm: number): Fragment[][] {
  const pages: Fragment[][] = [];
  for (const group of groupInseparableFragments(fragments)) {
    const page = pages.at(-1);
    const { startsPage, header } = group[0] ?? {};
    if (page && !startsPage && sumHeights(page) + sumHeights(group) <= contentHeightMm) {
      page.push(...group);
    } else {
      pages.push(header ? [header, ...group] : group);
    }
  }
  return pages;
}

/**
 * Lays out an A4 report and numbers its pages.
 *
 * The pages are split here, because iOS's print engine has no page counters, ignores page margins
 * and does not repeat table headers, and Android's runs no scripts.
 */
export function buildReport(report: Report, frame: ReportFrame): HtmlDocument {
  const { title, subtitle, isLandscape } = report;
  const pageWidthMm = isLandscape ? A4_LONG_SIDE_MM : A4_SHORT_SIDE_MM;
  const pageHeightMm = isLandscape ? A4_SHORT_SIDE_MM : A4_LONG_SIDE_MM;
  const contentWidthMm = pageWidthMm - 2 * METRICS.margin;
  const pages = splitIntoPages(
    [
      buildHeading(title, 'title', contentWidthMm),
      ...buildFragments({ kind: 'paragraph', text: subtitle }, contentWidthMm),
      ...report.blocks.flatMap((block) => buildFragments(block, contentWidthMm)),
    ],
    pageHeightMm - PAGE_SLACK_MM - METRICS.headerHeight - METRICS.footerHeight,
  );
  const body = pages.map(
    (fragments, index) => `<section class="page">
      <header>
        <b>${escapeHtml(frame.centerName)}</b><span>${escapeHtml(`${title} · ${subtitle}`)}</span>
      </header>
      ${fragments.map((fragment) => fragment.html).join('')}
      <footer>
        <span>${escapeHtml(frame.byline)}</span>
        <span>${escapeHtml(frame.formatPageNumber(index + 1, pages.length))}</span>
      </footer>
    </section>`,
  );
  const fileName = report.fileName ?? `${title} ${subtitle}`;
  const html = `<!DOCTYPE html><html lang="${escapeHtml(frame.languageTag)}"><head>
    <meta charset="utf-8"><title>${escapeHtml(fileName)}</title>
    <style>${buildStyleSheet(pageWidthMm, pageHeightMm)}</style>
    </head><body>${body.join('')}</body></html>`;
  return { title: fileName, html, pageWidthMm, pageHeightMm };
}

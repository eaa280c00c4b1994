import { escapeHtml } from '../html';
import { METRICS } from './styles';
import type { Fragment, ReportBlock, ReportCell, ReportColumn } from './types';
import { wrapText } from './wrapText';

type BlockOf<Kind> = Extract<ReportBlock, { kind: Kind }>;
type HeadingLevel = 'title' | 'heading' | 'minorHeading';

/** A taller row or notice is split, so that every fragment fits on a page. */
const MAX_FRAGMENT_LINES = 20;
const MAX_UNSPLIT_FACTS_MM = 90;
const IMAGES_PER_ROW = { signature: 3, photo: 2 };
const FACT_COLUMNS: ReportColumn[] = [2, 3, 2, 3].map((weight) => ({ title: '', weight }));
const ROW_PADDING_MM = 2 * METRICS.cellPadding + METRICS.border;
const GAP: Fragment = {
  html: `<div style="height: ${METRICS.blockGap}mm"></div>`,
  heightMm: METRICS.blockGap,
};

function splitIntoChunks<Item>(items: Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

function renderLines(
  text: string,
  widthMm: number,
  className = '',
  fontSizeMm: number = METRICS.fontSize,
): string[] {
  return wrapText(text, widthMm / fontSizeMm).map(
    (line) => `<div class="line ${className}">${escapeHtml(line)}</div>`,
  );
}

function renderCellLines(cell: ReportCell, widthMm: number): string[] {
  if (typeof cell === 'string') return renderLines(cell, widthMm);
  return [
    ...renderLines(cell.text, widthMm, `${cell.tone ?? ''} ${cell.isStrong ? 'strong' : ''}`),
    ...(cell.details ?? []).flatMap((detail) => renderLines(detail, widthMm, 'muted')),
  ];
}

function buildRow(
  cells: ReportCell[],
  columns: ReportColumn[],
  widthMm: number,
  className = '',
): Fragment[] {
  const totalWeight = columns.reduce((sum, column) => sum + column.weight, 0);
  const layouts = columns.map((column, index) => {
    const cellWidthMm = (widthMm * column.weight) / totalWeight;
    const lines = renderCellLines(cells[index] ?? '', cellWidthMm - METRICS.cellGap);
    return {
      attributes: `class="cell ${column.isNumeric ? 'numeric' : ''}" style="width: ${cellWidthMm.toFixed(2)}mm"`,
      chunks: splitIntoChunks(lines, MAX_FRAGMENT_LINES),
    };
  });
  const chunkCount = Math.max(...layouts.map(({ chunks }) => chunks.length));
  return Array.from({ length: chunkCount }, (_, index) => {
    const lineCount = Math.max(...layouts.map(({ chunks }) => chunks[index]?.length ?? 0));
    const content = layouts.map(
      ({ attributes, chunks }) => `<div ${attributes}>${chunks[index]?.join('') ?? ''}</div>`,
    );
    return {
      html: `<div class="row ${className}">${content.join('')}</div>`,
      heightMm: lineCount * METRICS.lineHeight + ROW_PADDING_MM,
    };
  });
}

function buildTable({ columns, rows, isUnbroken }: BlockOf<'table'>, widthMm: number): Fragment[] {
  const titles = columns.map((column) => ({ text: column.title, isStrong: true }));
  const headers = buildRow(titles, columns, widthMm, 'head');
  return [
    ...headers.map((header) => ({ ...header, keepsWithNext: true })),
    ...rows
      .flatMap((cells) => buildRow(cells, columns, widthMm))
      .map((row, index, { length }) => ({
        ...row,
        header: headers[0],
        keepsWithNext: isUnbroken && index < length - 1,
      })),
  ];
}

function buildFacts({ facts }: BlockOf<'facts'>, widthMm: number): Fragment[] {
  const rows = splitIntoChunks(facts, 2).flatMap((pair) => {
    const cells = pair.flatMap(({ label, value }): ReportCell[] => [
      { text: label, tone: 'neutral' },
      typeof value === 'string' ? { text: value, isStrong: true } : { isStrong: true, ...value },
    ]);
    return buildRow(cells, FACT_COLUMNS, widthMm);
  });
  const isShort = rows.reduce((sum, row) => sum + row.heightMm, 0) <= MAX_UNSPLIT_FACTS_MM;
  return rows.map((row, index) => ({ ...row, keepsWithNext: isShort && index < rows.length - 1 }));
}

function buildNotice({ tone, title, lines }: BlockOf<'notice'>, widthMm: number): Fragment[] {
  const insetMm = 2 * (METRICS.noticePadding + METRICS.border);
  const content = [
    ...renderLines(title, widthMm - insetMm, 'strong'),
    ...lines.flatMap((line) => renderLines(line, widthMm - insetMm)),
  ];
  return splitIntoChunks(content, MAX_FRAGMENT_LINES).map((chunk) => ({
    html: `<div class="notice ${tone}">${chunk.join('')}</div>`,
    heightMm: chunk.length * METRICS.lineHeight + insetMm,
  }));
}

function buildImages({ size, images }: BlockOf<'images'>, widthMm: number): Fragment[] {
  const cellWidthMm = widthMm / IMAGES_PER_ROW[size];
  const imageHeightMm = METRICS.imageHeight[size];
  return splitIntoChunks(images, IMAGES_PER_ROW[size]).map((rowImages) => {
    const figures = rowImages.map(({ dataUri, caption }) => {
      const lines = renderLines(caption, cellWidthMm - METRICS.cellGap, 'muted');
      const image = `<img src="${escapeHtml(dataUri)}" alt="" style="height: ${imageHeightMm}mm">`;
      return {
        html: `<div class="cell" style="width: ${cellWidthMm.toFixed(2)}mm">${image}${lines.join('')}</div>`,
        lineCount: lines.length,
      };
    });
    const lineCount = Math.max(...figures.map((figure) => figure.lineCount));
    return {
      html: `<div class="row plain">${figures.map((figure) => figure.html).join('')}</div>`,
      heightMm: imageHeightMm + lineCount * METRICS.lineHeight + ROW_PADDING_MM,
    };
  });
}

export function buildHeading(text: string, level: HeadingLevel, widthMm: number): Fragment {
  const { fontSize, lineHeight, paddingTop } = METRICS[level];
  const lines = renderLines(text, widthMm, '', fontSize);
  const paddingBottom = METRICS.cellPadding;
  return {
    html: `<div class="${level}" style="padding-bottom: ${paddingBottom}mm">${lines.join('')}</div>`,
    heightMm: lines.length * lineHeight + paddingTop + paddingBottom,
    keepsWithNext: true,
  };
}

function buildContent(block: ReportBlock, widthMm: number): Fragment[] {
  switch (block.kind) {
    case 'heading': {
      const heading = buildHeading(block.text, block.isMinor ? 'minorHeading' : 'heading', widthMm);
      return [{ ...heading, startsPage: block.startsPage }];
    }
    case 'paragraph':
      return renderLines(block.text, widthMm, 'muted').map((html) => ({
        html,
        heightMm: METRICS.lineHeight,
      }));
    case 'notice':
      return buildNotice(block, widthMm);
    case 'facts':
      return buildFacts(block, widthMm);
    case 'table':
      return buildTable(block, widthMm);
    case 'images':
      return buildImages(block, widthMm);
  }
}

export function buildFragments(block: ReportBlock, widthMm: number): Fragment[] {
  const fragments = buildContent(block, widthMm);
  const lastFragment = fragments.pop();
  if (!lastFragment) return [];
  if (block.kind === 'heading') return [lastFragment];
  // The gap belongs to the block's last fragment, so that it never gets a page of its own.
  const html = lastFragment.html + GAP.html;
  return [...fragments, { ...lastFragment, html, heightMm: lastFragment.heightMm + GAP.heightMm }];
}

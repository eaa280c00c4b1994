import { buildReport } from './buildReport';
import type { ReportBlock, ReportFrame } from './types';
import { wrapText } from './wrapText';

const FRAME: ReportFrame = {
  centerName: 'Riverside General',
  byline: 'Exported by Li Wei',
  languageTag: 'en',
  formatPageNumber: (pageNumber, pageCount) => `Page ${pageNumber} of ${pageCount}`,
};

function renderPages(...blocks: ReportBlock[]): string[] {
  const { html } = buildReport({ title: 'Load log', subtitle: 'January', blocks }, FRAME);
  return html.split('<section').slice(1);
}

function buildTable(texts: string[]): ReportBlock {
  return {
    kind: 'table',
    columns: [{ title: 'Set', weight: 1 }],
    rows: texts.map((text) => [text]),
  };
}

const NAMES = Array.from({ length: 200 }, (_, index) => `Pack ${index}.`);

test('every page has its number, the center and the author', () => {
  const pages = renderPages(buildTable(NAMES));

  expect(pages.length).toBeGreaterThan(1);
  pages.forEach((page, index) => {
    expect(page).toContain(`Page ${index + 1} of ${pages.length}`);
    expect(page).toContain(FRAME.centerName);
    expect(page).toContain(FRAME.byline);
  });
});

test('a long table has each row once', () => {
  expect(
    renderPages(buildTable(NAMES))
      .join('')
      .match(/Pack \d+\./g),
  ).toEqual(NAMES);
});

test('a table repeats its header on every page', () => {
  for (const page of renderPages(buildTable(NAMES))) expect(page).toContain('>Set<');
});

test('a cell that is higher than a page continues on the next one', () => {
  const pages = renderPages(buildTable([NAMES.join('\n')]));

  expect(pages.length).toBeGreaterThan(1);
  expect(pages.join('').match(/Pack \d+\./g)).toEqual(NAMES);
});

test('a heading is on the page of what follows it', () => {
  const blocks = NAMES.flatMap((name): ReportBlock[] => [
    { kind: 'heading', text: name },
    { kind: 'paragraph', text: 'Content' },
  ]);

  for (const page of renderPages(...blocks)) {
    expect(page.match(/Pack \d+\./g)?.length).toBe(page.match(/Content/g)?.length);
  }
});

test('text from users stays text', () => {
  const [page] = renderPages(buildTable(['<b onclick="x">A&B']));

  expect(page).toContain('&#60;b onclick=&#34;x&#34;&#62;A&#38;B');
});

test('English text breaks between words', () => {
  expect(wrapText('Major laparotomy set', 9)).toEqual(['Major laparotomy', 'set']);
});

test('Chinese text breaks between characters, but not before punctuation', () => {
  expect(wrapText('灭菌合格，放行', 4)).toEqual(['灭菌合', '格，放行']);
});

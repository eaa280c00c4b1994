/** Widths in em, rounded up from Helvetica Bold and Roboto Bold. Other scripts count as 1 em. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/[ \u00a0ijlI.,:;'|!·]/, 0.3],
  [/[ftr()/-]/, 0.38],
  [/[mwMW@%]/, 0.94],
  [/[A-Z&]/, 0.73],
  [/[ -~°•]/, 0.58],
];

/** Runs of Latin, Greek or Cyrillic text stay together. Chinese text can break anywhere. */
const TOKEN_PATTERN = /[!-\u052f]+ *|[^][，。、；：）]? */gu;

function estimateWidthEm(text: string): number {
  return [...text].reduce(
    (width, character) =>
      width + (CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? 1),
    0,
  );
}

function wrapParagraph(paragraph: string, maxWidthEm: number): string[] {
  const tokens = (paragraph.match(TOKEN_PATTERN) ?? []).flatMap((token) =>
    estimateWidthEm(token.trimEnd()) > maxWidthEm ? [...token] : [token],
  );
  const lines: string[] = [];
  let line = '';
  let lineWidthEm = 0;
  for (const token of tokens) {
    if (line && lineWidthEm + estimateWidthEm(token.trimEnd()) > maxWidthEm) {
      lines.push(line.trimEnd());
      line = '';
      lineWidthEm = 0;
    }
    line += token;
    lineWidthEm += estimateWidthEm(token);
  }
  return [...lines, line.trimEnd()];
}

/** Breaks `text` into lines that fit `maxWidthEm` in any print engine, so heights are known. */
export function wrapText(text: string, maxWidthEm: number): string[] {
  return text
    .split(/[\r\n]+/)
    .flatMap((paragraph) => wrapParagraph(paragraph.replace(/[ \t]+/g, ' '), maxWidthEm))
    .map((line) => line.replaceAll('\u00a0', ' '));
}

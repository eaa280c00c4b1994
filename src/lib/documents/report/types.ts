import type { Tone } from '@/theme/colors';

export interface StyledCell {
  text: string;
  /** Muted lines under `text`. */
  details?: string[];
  tone?: Tone;
  isStrong?: boolean;
}

export type ReportCell = string | StyledCell;

export interface ReportColumn {
  title: string;
  /** The column's share of the width, relative to the other columns. */
  weight: number;
  isNumeric?: boolean;
}

export interface ReportImage {
  dataUri: string;
  caption: string;
}

export type ReportBlock =
  | { kind: 'heading'; text: string; isMinor?: boolean; startsPage?: boolean }
  | { kind: 'paragraph'; text: string }
  | { kind: 'notice'; tone: Tone; title: string; lines: string[] }
  | { kind: 'facts'; facts: { label: string; value: ReportCell }[] }
  | {
      kind: 'table';
      columns: ReportColumn[];
      rows: ReportCell[][];
      /** Keeps all rows on one page, so the table must be shorter than a page. */
      isUnbroken?: boolean;
    }
  | { kind: 'images'; size: 'signature' | 'photo'; images: ReportImage[] };

/** What every page shows around the content. All of it is plain text. */
export interface ReportFrame {
  centerName: string;
  /** Who made the report and when. */
  byline: string;
  languageTag: string;
  formatPageNumber(pageNumber: number, pageCount: number): string;
}

export interface Report {
  title: string;
  subtitle: string;
  /** The file name without its extension. The default is the title and the subtitle. */
  fileName?: string;
  isLandscape?: boolean;
  blocks: ReportBlock[];
}

/** A part of a report that is never split across pages. */
export interface Fragment {
  html: string;
  heightMm: number;
  keepsWithNext?: boolean;
  startsPage?: boolean;
  /** Repeated above this fragment when it starts a page. */
  header?: Fragment;
}

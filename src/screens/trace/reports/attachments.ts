import { type Formatter, joinDetails } from '@/domain/formatter';
import { formatLoadName } from '@/domain/loadText';
import type { MediaRead, PackTrace, TracedLoad } from '@/generated/api';
import type { ReportBlock } from '@/lib/documents/report/types';
import { i18n } from '@/locales/i18n';

import { buildTimelineEntries } from '../timelineEntries';

export interface ReportAttachment {
  media: MediaRead;
  caption: string;
}

export interface ReportContext {
  formatter: Formatter;
  /** The data URIs of the images that the document shows, by media id. */
  images: ReadonlyMap<string, string>;
}

/** The whole document passes through a web view as one string, which bounds its images. */
const MAX_EMBEDDED_BYTES = 20 * 1024 * 1024;
const CONCURRENT_DOWNLOAD_COUNT = 4;

export function listLoadAttachments(load: TracedLoad): ReportAttachment[] {
  return load.media.map((media) => ({ media, caption: formatLoadName(load) }));
}

export function listPackAttachments(trace: PackTrace, formatter: Formatter): ReportAttachment[] {
  return [
    ...buildTimelineEntries(trace, formatter).flatMap(
      ({ title, at, details, signature, media }) => {
        const time = formatter.formatDateTime(at);
        return [
          ...(signature ? [{ media: signature, caption: joinDetails(title, details, time) }] : []),
          ...media.map((file) => ({ media: file, caption: joinDetails(title, time) })),
        ];
      },
    ),
    ...trace.loads.flatMap(listLoadAttachments),
    ...trace.issues.flatMap(({ type, createdAt, media }) =>
      media.map((file) => ({
        media: file,
        caption: joinDetails(i18n.t(`quality.type.${type}`), formatter.formatDate(createdAt)),
      })),
    ),
  ];
}

/** Signatures come before photos. An image that is left out is still listed in the document. */
export async function downloadImages(
  attachments: ReportAttachment[],
  downloadImage: (mediaId: string) => Promise<string>,
): Promise<Map<string, string>> {
  const files = [...new Map(attachments.map(({ media }) => [media.id, media])).values()];
  let totalBytes = 0;
  const queue = (['signature', 'photo'] as const)
    .flatMap((kind) => files.filter((file) => file.kind === kind))
    .filter((file) => {
      // An image is embedded once for each pack that shows it.
      const copyCount = attachments.filter(({ media }) => media.id === file.id).length;
      const fits = totalBytes + copyCount * file.sizeBytes <= MAX_EMBEDDED_BYTES;
      if (fits) totalBytes += copyCount * file.sizeBytes;
      return fits;
    });
  const images = new Map<string, string>();

  async function drainQueue(): Promise<void> {
    for (let file = queue.shift(); file; file = queue.shift()) {
      const dataUri = await downloadImage(file.id).catch(() => null);
      if (dataUri) images.set(file.id, dataUri);
    }
  }

  await Promise.all(Array.from({ length: CONCURRENT_DOWNLOAD_COUNT }, drainQueue));
  return images;
}

/** Each file is listed with its SHA-256, so that a copy can be checked against the document. */
export function buildAttachmentBlocks(
  attachments: ReportAttachment[],
  { images }: ReportContext,
): ReportBlock[] {
  if (attachments.length === 0) return [];
  const imageBlocks = (['signature', 'photo'] as const).flatMap((size): ReportBlock[] => {
    const shownImages = attachments.flatMap(({ media, caption }) => {
      const dataUri = media.kind === size && images.get(media.id);
      return dataUri ? [{ dataUri, caption }] : [];
    });
    if (shownImages.length === 0) return [];
    return [
      { kind: 'heading', isMinor: true, text: i18n.t(`trace.report.${size}s`) },
      { kind: 'images', size, images: shownImages },
    ];
  });
  const fileTable: ReportBlock = {
    kind: 'table',
    columns: [
      { title: i18n.t('trace.report.files'), weight: 3 },
      { title: 'SHA-256', weight: 2 },
    ],
    rows: attachments.map(({ media, caption }) => [
      joinDetails(
        i18n.t(`trace.report.fileKind.${media.kind}`),
        caption,
        !images.has(media.id) && i18n.t('trace.report.notShown'),
      ),
      `${media.sha256.slice(0, 32)}\n${media.sha256.slice(32)}`,
    ]),
  };
  return [...imageBlocks, fileTable];
}

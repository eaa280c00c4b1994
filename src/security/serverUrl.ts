const SERVER_URL_PATTERN = /^https?:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/i;

/** Returns the address with a scheme and no trailing slash, or null if it is not an address. */
export function normalizeServerUrl(input: string): string | null {
  const text = input.normalize('NFKC').replaceAll('。', '.').trim();
  const url = (text.includes('://') ? text : `https://${text}`).replace(/\/+$/, '');
  if (!SERVER_URL_PATTERN.test(url)) return null;
  return url.replace(/^https?:\/\/[^/]+/i, (origin) => origin.toLowerCase());
}

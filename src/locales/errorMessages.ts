import { getMessages } from './catalogs';
import { getLanguage } from './i18n';

/** Looks `code` up in the `errors` catalog and under the `errors` key of every other catalog. */
export function findErrorMessage(code: string): string | undefined {
  const catalogs = getMessages(getLanguage());
  const tables = Object.values(catalogs).map((catalog) =>
    'errors' in catalog ? catalog.errors : {},
  );
  const messages: Record<string, string> = Object.assign({}, catalogs.errors, ...tables);
  return messages[code];
}

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { filterBySearch, sortByName } from '@/domain/search';
import type { PackRead, TemplateRead } from '@/generated/api';
import { useCollection } from '@/state/workingSet';

export interface TemplateEntry {
  template: TemplateRead;
  itemNames: string;
  washedCount: number;
}

/** The templates to pack, with those that have washed sets first. */
export function useTemplateList(
  washedPacks: readonly PackRead[],
  query: string,
): readonly TemplateEntry[] {
  const { language } = useTranslation().i18n;
  const templates = useCollection('templates');
  const revisions = useCollection('templateRevisions');
  const entries = useMemo(() => {
    const washedCounts = new Map<string, number>();
    for (const { templateId } of washedPacks)
      washedCounts.set(templateId, (washedCounts.get(templateId) ?? 0) + 1);
    return sortByName(templates.values(), language)
      .map((template) => ({
        template,
        itemNames: (revisions.get(template.revisionId)?.items ?? [])
          .map((item) => item.name)
          .join(' · '),
        washedCount: washedCounts.get(template.id) ?? 0,
      }))
      .filter(({ template, washedCount }) => template.active || washedCount > 0)
      .sort((first, second) => Math.sign(second.washedCount) - Math.sign(first.washedCount));
  }, [templates, revisions, washedPacks, language]);
  return filterBySearch(entries, query, ({ template }) => `${template.name} ${template.code}`);
}

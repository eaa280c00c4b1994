import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { ListRow } from '@/components/layout/ListRow';
import { PickerDialog } from '@/components/layout/PickerDialog';
import { PackRow, PackStatusChip } from '@/components/packs/PackRow';
import { joinDetails } from '@/domain/formatter';
import type { PackRead, TemplateRead } from '@/generated/api';
import { useFormatter } from '@/state/formatter';
import { useActiveRecords } from '@/state/workingSet';

interface TemplatePickerProps {
  /** The chosen department's packs that have not come back. */
  outstandingPacks: readonly PackRead[];
  onPickPack(pack: PackRead): void;
  onPickTemplate(template: TemplateRead): void;
  onClose(): void;
}

/** Names a set without a label, and offers the packs that it could be, to keep its history whole. */
export function TemplatePicker({
  outstandingPacks,
  onPickPack,
  onPickTemplate,
  onClose,
}: TemplatePickerProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const templates = useActiveRecords('templates');
  const [template, setTemplate] = useState<TemplateRead | null>(null);
  const listCandidates = ({ id }: TemplateRead) =>
    outstandingPacks.filter((pack) => pack.templateId === id);

  if (template) {
    return (
      <PickerDialog
        key="packs"
        title={t('collect.matchTitle')}
        items={listCandidates(template)}
        getKey={(pack) => pack.id}
        getSearchText={(pack) => pack.barcode}
        onClose={onClose}
        footer={<Button label={t('collect.noMatch')} onPress={() => onPickTemplate(template)} />}
        renderItem={(pack) => (
          <PackRow
            pack={pack}
            details={formatter.formatShortDate(pack.statusChangedAt)}
            trailing={<PackStatusChip status={pack.status} />}
            onPress={() => onPickPack(pack)}
          />
        )}
      />
    );
  }
  return (
    <PickerDialog
      title={t('collect.chooseSet')}
      emptyTitle={t('pack.noTemplates')}
      items={templates}
      getKey={(item) => item.id}
      getSearchText={(item) => `${item.name} ${item.code}`}
      onClose={onClose}
      renderItem={(item) => {
        const count = listCandidates(item).length;
        return (
          <ListRow
            title={item.name}
            subtitle={joinDetails(item.code, count > 0 && t('collect.outstanding', { count }))}
            hasChevron={count > 0}
            onPress={() => (count > 0 ? setTemplate(item) : onPickTemplate(item))}
          />
        );
      }}
    />
  );
}

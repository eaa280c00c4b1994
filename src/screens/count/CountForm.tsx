import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { ChoiceField } from '@/components/controls/ChoiceField';
import { NoteField } from '@/components/controls/NoteField';
import { AttachmentField } from '@/components/media/AttachmentField';
import { SetPhoto } from '@/components/packs/SetPhoto';
import { SheetProgress } from '@/components/packs/SheetProgress';
import { LIMITS } from '@/generated/rules';

import type { CountStation } from './useCount';

export function CountForm({ station }: { station: CountStation }): ReactElement {
  const { t } = useTranslation();
  const { pack, sheet, problem, note, updateDraft } = station;
  const hasDifferences = sheet.differences.length > 0;
  const suggestions =
    problem === 'damaged'
      ? [t('count.reasons.bent'), t('count.reasons.corroded')]
      : [t('count.reasons.notReturned'), t('count.reasons.inRepair')];
  return (
    <>
      <SheetProgress
        label={t('count.instrumentsCounted')}
        value={sheet.actualTotal}
        total={sheet.expectedTotal}
        tone={hasDifferences ? 'amber' : 'green'}
      />
      {problem ? (
        <>
          <ChoiceField
            label={t('count.whatHappened')}
            value={problem}
            onChange={(value) => updateDraft({ problem: value === 'damaged' ? value : null })}
            options={[
              {
                value: 'missing_item',
                label: t(hasDifferences ? 'count.problemMissing' : 'count.problemNone'),
              },
              { value: 'damaged', label: t('count.problemDamaged') },
            ]}
          />
          <NoteField
            label={t('common.note')}
            value={note}
            onChange={(value) => updateDraft({ note: value })}
            maxLength={LIMITS.maxNoteLength}
            error={
              note.trim()
                ? undefined
                : t(hasDifferences ? 'count.noteRequired' : 'count.damageNoteRequired')
            }
            suggestions={suggestions}
          />
        </>
      ) : (
        <>
          <SetPhoto templateId={pack?.templateId} />
          <Button
            icon="alert-outline"
            label={t('count.reportDamage')}
            onPress={() => updateDraft({ problem: 'damaged' })}
          />
        </>
      )}
      <AttachmentField
        value={station.attachments}
        onChange={station.setAttachments}
        kinds={['photo', 'video']}
      />
    </>
  );
}

import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { CheckboxField } from '@/components/controls/CheckboxField';
import { PickerButton } from '@/components/controls/SelectField';
import { Text } from '@/components/controls/Text';
import { Dialog } from '@/components/layout/Dialog';
import { Stack } from '@/components/layout/Stack';
import { sortByName } from '@/domain/search';
import { useCollection } from '@/state/workingSet';

import type { TemplateControl } from './templateSchema';

const LOAD_KINDS = ['wash', 'sterilize'] as const;

export function AllowedProgramsField({ control }: { control: TemplateControl }): ReactElement {
  const { t, i18n } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { field } = useController({ control, name: 'allowedProgramIds' });
  const allowedIds = field.value;
  const programs = sortByName(useCollection('programs').values(), i18n.language).filter(
    ({ id, active }) => active || allowedIds.includes(id),
  );
  const allowedNames = programs.filter(({ id }) => allowedIds.includes(id)).map(({ name }) => name);
  const label = t('admin.field.allowedProgramIds');
  const closeDialog = () => setIsOpen(false);

  function setAllowed(programId: string, isAllowed: boolean): void {
    const otherIds = allowedIds.filter((id) => id !== programId);
    field.onChange(isAllowed ? [...otherIds, programId] : otherIds);
  }

  return (
    <>
      <PickerButton
        label={label}
        text={allowedNames.join('; ') || t('admin.templates.anyProgram')}
        icon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={label}
          onClose={closeDialog}
          footer={<Button variant="primary" label={t('common.done')} onPress={closeDialog} />}
        >
          <Text variant="small">{t('admin.templates.programsHint')}</Text>
          {LOAD_KINDS.map((kind) => (
            <Stack key={kind} gap="none">
              <Text variant="overline">{t(`admin.templates.programGroup.${kind}`)}</Text>
              {programs
                .filter((program) => program.kind === kind)
                .map(({ id, name }) => (
                  <CheckboxField
                    key={id}
                    label={name}
                    value={allowedIds.includes(id)}
                    onChange={(isAllowed) => setAllowed(id, isAllowed)}
                  />
                ))}
            </Stack>
          ))}
        </Dialog>
      )}
    </>
  );
}

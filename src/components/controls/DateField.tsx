import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/device/DeviceContext';
import { useFormatter } from '@/state/formatter';
import { useCurrentTime } from '@/state/time';

import type { FieldProps } from './Field';
import { useFocusClaim } from './focusClaims';
import { PickerButton } from './SelectField';

export interface DateFieldProps extends FieldProps {
  mode?: 'date' | 'time';
  /** `yyyy-MM-dd` or `HH:mm` in the center's time zone, or the empty string. */
  value: string;
  onChange(value: string): void;
  placeholder?: string;
}

export function DateField({
  mode = 'date',
  value,
  onChange,
  ...field
}: DateFieldProps): ReactElement {
  const { DatePicker } = useDevice().controls;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useCurrentTime();
  const [isOpen, setIsOpen] = useState(false);
  const isDate = mode === 'date';
  useFocusClaim(isOpen);
  return (
    <>
      <PickerButton
        {...field}
        text={(value && isDate ? formatter.formatDate(value) : value) || undefined}
        icon={isDate ? 'calendar-blank-outline' : 'clock-outline'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          mode={mode}
          value={value || (isDate ? formatter.formatIsoDate(now) : formatter.formatTime(now))}
          languageTag={formatter.language === 'zh' ? 'zh-CN' : 'en-GB'}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onCancel={() => setIsOpen(false)}
          onConfirm={(pickedValue) => {
            setIsOpen(false);
            onChange(pickedValue);
          }}
        />
      )}
    </>
  );
}

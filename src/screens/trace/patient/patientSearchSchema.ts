import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { z } from 'zod';

import { allowText } from '@/domain/fields';
import { LIMITS } from '@/generated/rules';
import { i18n } from '@/locales/i18n';

const optionalDate = z.string().transform((date) => date || null);

export const patientSearchSchema = z
  .object({ ref: allowText(LIMITS.maxPatientRefLength), from: optionalDate, to: optionalDate })
  .superRefine(({ ref, from, to }, context) => {
    const addError = (field: string, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (!from || !to) {
      if (!ref) addError('ref', i18n.t('trace.errors.search_term_required'));
    } else if (to < from) {
      addError('to', i18n.t('trace.history.datesReversed'));
    } else if (!ref && differenceInCalendarDays(to, from) >= LIMITS.maxSearchDays) {
      addError('to', i18n.t('trace.patient.rangeTooLong', { max: LIMITS.maxSearchDays }));
    }
  });

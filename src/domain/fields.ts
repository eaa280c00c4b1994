/** Schemas of form fields. Each takes what was typed and gives the value or a worded error. */
import { z } from 'zod';

import { LIMITS } from '@/generated/rules';
import { i18n } from '@/locales/i18n';

import { parseNumber } from './numbers';

type Field<Value> = z.ZodType<Value, string>;

interface NumberRules {
  min: number;
  max: number;
  maxDecimalCount?: 0 | 2;
}

function limitLength(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, { error: () => i18n.t('validation.tooLong', { max: maxLength }) });
}

export function requireText(maxLength: number = LIMITS.maxNameLength): Field<string> {
  return limitLength(maxLength).min(1, { error: () => i18n.t('validation.required') });
}

/** Gives null for an empty field. */
export function allowText(maxLength: number = LIMITS.maxNameLength): Field<string | null> {
  return limitLength(maxLength).transform((text) => text || null);
}

/** For a form whose only field is a required note. */
export const noteSchema = z.object({ note: requireText(LIMITS.maxNoteLength) });

export function requireEmail(): Field<string> {
  return z
    .string()
    .trim()
    .pipe(z.email({ error: () => i18n.t('validation.email') }));
}

/** For a select or a choice, whose value is the empty string until the user picks. */
export function requireChoice<Value extends string = string>(): Field<Value> {
  return z
    .string()
    .min(1, { error: () => i18n.t('validation.choiceRequired') })
    .transform((value) => value as Value);
}

export function requireSignature(): z.ZodType<string[], string[]> {
  return z.array(z.string()).min(1, { error: () => i18n.t('validation.signatureRequired') });
}

function readNumber(text: string, { min, max, maxDecimalCount }: NumberRules): number | string {
  if (!text.trim()) return i18n.t('validation.required');
  const parsed = parseNumber(text);
  if (parsed.kind === 'invalid') return i18n.t('validation.notNumber');
  if (parsed.kind === 'ambiguous') return i18n.t('validation.ambiguousNumber', { text, ...parsed });
  if (maxDecimalCount === 0 && parsed.decimalCount > 0) return i18n.t('validation.wholeNumber');
  if (maxDecimalCount === 2 && parsed.decimalCount > 2) return i18n.t('validation.tooManyDecimals');
  if (parsed.value < min || parsed.value > max) return i18n.t('validation.range', { min, max });
  return parsed.value;
}

export function requireNumber(rules: NumberRules): Field<number> {
  return z.string().transform((text, context) => {
    const result = readNumber(text, rules);
    if (typeof result === 'number') return result;
    context.addIssue(result);
    return z.NEVER;
  });
}

/** Gives null for an empty field. */
export function allowNumber(rules: NumberRules): Field<number | null> {
  return z
    .string()
    .transform((text) => (text.trim() ? text : null))
    .pipe(requireNumber(rules).nullable());
}

export function requireInteger(min: number, max: number): Field<number> {
  return requireNumber({ min, max, maxDecimalCount: 0 });
}

export function requireCents(minCents = 0): Field<number> {
  const rules = { min: minCents / 100, max: LIMITS.maxAmountCents / 100 };
  return requireNumber({ ...rules, maxDecimalCount: 2 }).transform((amount) =>
    Math.round(amount * 100),
  );
}

/** Applies `field` if the form shows it. Otherwise it gives null, whatever was typed. */
export function requireIf<Value>(isShown: boolean, field: Field<Value>): Field<Value | null> {
  return isShown ? field : z.string().transform(() => null);
}

/** For a form whose rules depend on its own values. */
export function selectSchema<Input, Output>(
  buildSchema: (values: Input) => z.ZodType<Output>,
): z.ZodType<Output, Input> {
  return z.custom<Input>().transform((values, context) => {
    const result = buildSchema(values).safeParse(values);
    if (result.success) return result.data;
    for (const { path, message } of result.error.issues) {
      context.addIssue({ code: 'custom', path, message });
    }
    return z.NEVER;
  });
}

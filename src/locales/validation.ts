import type { Translation } from './translation';

export const en = {
  required: 'Fill this in.',
  choiceRequired: 'Choose one.',
  signatureRequired: 'Ask for a signature.',
  tooLong: 'Use at most {{max}} characters.',
  email: 'Enter an email address, such as name@hospital.org.',
  notNumber: 'Enter a number.',
  ambiguousNumber: '{{text}} could mean {{grouped}} or {{decimal}}. Type the one you mean.',
  wholeNumber: 'Enter a whole number.',
  tooManyDecimals: 'Use at most two decimals.',
  range: 'Enter a number from {{min}} to {{max}}.',
  futureDate: 'This date is in the future.',
};

export const zh: Translation<typeof en> = {
  required: '请填写此项。',
  choiceRequired: '请选择一项。',
  signatureRequired: '请签名。',
  tooLong: '最多 {{max}} 个字符。',
  email: '请输入邮箱地址，如 name@hospital.org。',
  notNumber: '请输入数字。',
  ambiguousNumber: '{{text}} 可能是 {{grouped}} 或 {{decimal}}，请输入确切的数值。',
  wholeNumber: '请输入整数。',
  tooManyDecimals: '最多两位小数。',
  range: '请输入 {{min}} 到 {{max}} 之间的数字。',
  futureDate: '不能填写未来的日期。',
};

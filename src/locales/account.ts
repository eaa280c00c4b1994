import type { Translation } from './translation';

export const en = {
  center: 'Center',
  language: 'Language',
  languageHint: 'It follows you to every device, and mail to you is written in it.',
  languageName: { en: 'English', zh: '简体中文' },
  changePassword: 'Change password',
  currentPassword: 'Current password',
  newPassword: 'New password',
  repeatPassword: 'Repeat the new password',
  passwordHint: 'Use at least {{min}} characters.',
  passwordsDiffer: 'The two passwords differ.',
  otherDevices: 'You will be signed out on your other devices.',
  savePassword: 'Save password',
  passwordChanged: 'Your password has been changed',
  pendingOnSignOut_one:
    '{{count}} record is not sent yet. It stays on this device and goes out after the next sign-in.',
  pendingOnSignOut_other:
    '{{count}} records are not sent yet. They stay on this device and go out after the next sign-in.',
  errors: {
    too_many_attempts: 'Too many attempts. Wait 15 minutes and try again.',
    access_code_invalid:
      'This code is wrong, used or expired. Check it and your email, or ask for a new one.',
    password_incorrect: 'This is not your current password.',
    mail_unavailable: 'This server sends no mail. Ask your administrator for a code.',
  },
};

export const zh: Translation<typeof en> = {
  center: '所属中心',
  language: '语言',
  languageHint: '在您登录的所有设备上生效，发给您的邮件也使用此语言。',
  languageName: { en: 'English', zh: '简体中文' },
  changePassword: '修改密码',
  currentPassword: '当前密码',
  newPassword: '新密码',
  repeatPassword: '再次输入新密码',
  passwordHint: '至少 {{min}} 个字符。',
  passwordsDiffer: '两次输入的密码不一致。',
  otherDevices: '您在其他设备上将退出登录。',
  savePassword: '保存密码',
  passwordChanged: '密码已修改',
  pendingOnSignOut_other: '还有 {{count}} 条记录未发送，将保留在本设备上，下次登录后继续发送。',
  errors: {
    too_many_attempts: '尝试次数过多，请 15 分钟后再试。',
    access_code_invalid: '验证码错误、已使用或已过期。请核对验证码和邮箱，或重新获取。',
    password_incorrect: '当前密码不正确。',
    mail_unavailable: '此服务器未配置邮件，请向管理员索取验证码。',
  },
};

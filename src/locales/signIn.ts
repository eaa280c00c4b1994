import type { Translation } from './translation';

export const en = {
  title: 'Sign in',
  tagline: 'Every set, from the ward and back to it, sterile.',
  description: 'Traceability for the sterile supply center, designed around WS 310.',
  serverAddress: 'Server address',
  serverAddressHint: 'Your administrator has this address.',
  serverAddressInvalid: 'Enter an address such as https://traymark.hospital.org.',
  changeServer: 'Change server',
  email: 'Email',
  password: 'Password',
  submit: 'Sign in',
  sessionEnded: 'Your session has ended. Unsent records are safe and go out after you sign in.',
  notTraymark: 'No Traymark server answers at this address.',
};

export const zh: Translation<typeof en> = {
  title: '登录',
  tagline: '每一个器械包，从科室回收到无菌送达。',
  description: '参照 WS 310 设计的消毒供应中心追溯系统。',
  serverAddress: '服务器地址',
  serverAddressHint: '请向管理员索取此地址。',
  serverAddressInvalid: '请输入地址，如 https://traymark.hospital.org。',
  changeServer: '更换服务器',
  email: '邮箱',
  password: '密码',
  submit: '登录',
  sessionEnded: '登录已失效。未发送的记录已保留，登录后将继续发送。',
  notTraymark: '此地址没有 Traymark 服务器响应。',
};

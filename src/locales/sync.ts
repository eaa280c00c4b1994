import type { Translation } from './translation';

export const en = {
  title: 'Sync',
  subtitle: 'Pending and refused records',
  syncNow: 'Sync now',
  show: 'Show',
  tab: { review: 'Needs review ({{count}})', pending: 'Pending ({{count}})' },
  switchTo: { review: 'Show open', resolved: 'Show resolved' },
  heading: { review: 'Needs review', pending: 'Waiting to be sent', resolved: 'Resolved' },
  scope: { device: 'Saved on this device', center: 'From every device' },
  empty: {
    review: {
      title: 'Nothing needs review',
      message: 'A record that the server does not accept appears here, with what to do.',
    },
    pending: {
      title: 'Everything has been sent',
      message: 'Work that you save without Wi-Fi waits here, and goes out by itself.',
    },
    resolved: {
      title: 'Nothing has been resolved yet',
      message: 'Records from Needs review are kept here with their notes.',
    },
  },
  connection: {
    readOnly: {
      title: 'Offline and read-only',
      message:
        'The app has not reached the server since it started. You can look things up, and save again once it connects.',
    },
    offline: {
      title: 'Working offline',
      message:
        'Keep collecting, counting, packing, dispatching and reporting use. Your records go out when the server answers.',
    },
    connecting: {
      title: 'Connecting',
      message: 'You can save as soon as the server has answered.',
    },
    sending: { title: 'Sending', message: 'Your records are on their way. You can keep working.' },
    connected: {
      title: 'Connected',
      message:
        'Your records go out as you save them, and changes from other devices arrive by themselves.',
    },
  },
  lastSync: 'Last sync',
  server: 'Server',
  keepApp:
    'Signing out, restarting or updating the app loses nothing. Do not uninstall it while records are pending.',
  delayed: 'Sending is delayed, and will be tried again',
  unreadable_one: '{{count}} stored record cannot be read',
  unreadable_other: '{{count}} stored records cannot be read',
  unreadableAdvice:
    'Do not uninstall the app. Update it, and tell your administrator if this stays.',
  waiting: 'Waiting',
  actionOnPack: '{{action}}: {{packName}}',
  kind: {
    collected: 'Collection',
    counted: 'Count',
    packed: 'Packing',
    rewash: 'Rewash',
    dispatched: 'Dispatch',
    used: 'Use report',
    recalled: 'Recall',
    issue: 'Issue report',
    signature: 'Signature',
    photo: 'Photo',
    audio: 'Audio recording',
    video: 'Video',
    unknown: 'Unreadable record',
  },
  notAccepted: 'Not accepted',
  whyRefused: 'Why it was not accepted',
  refusedInState: 'The pack’s status was “{{status}}”.',
  whatToDo: 'What to do',
  nextStep: {
    reportUseAgain:
      'Open the trace. If the use is missing, report it again. Then discard this record.',
    sendAgain:
      'The server has no copy of this record. Send it again, and tell your administrator if it fails again.',
    waitForDispatch:
      'The report is kept, and is accepted by itself once the dispatch arrives. If the pack was never dispatched, the quality manager must follow it up.',
    reportUseToQuality:
      'The report stays in the patient’s trace. The quality manager must know at once, to check whether the pack was safe.',
    locatePack:
      'This pack was dispatched twice. Find out which department has it, so that the quality manager can resolve the record.',
    fetchPack:
      'Call the department now: the pack must not be used, and must come back. If it has been opened, the quality manager must know at once.',
    useOtherCollection:
      'Someone else collected this set first, so it is on record. Scan its old label at Count.',
    checkTrace:
      'Open the trace to see where the pack stands, and repeat this step if it is still due. The quality manager resolves the record.',
  },
  destroy: {
    packed: {
      title: 'Destroy label {{barcode}}',
      message: 'The one printed on {{time}} is not valid.',
    },
    collected: {
      title: 'Destroy ticket {{barcode}}',
      message: 'If a routing ticket was printed for this record, it is not valid.',
    },
  },
  fact: {
    author: 'Recorded by',
    at: 'Recorded on',
    signedBy: 'Signed by',
    procedureDate: 'Procedure date',
    theatre: 'Theatre',
    sentBy: 'Sent by',
    receivedAt: 'Reached the server',
    resolvedBy: 'Resolved by',
    resolvedAt: 'Resolved on',
  },
  openTrace: 'Open trace',
  openIssue: 'Open issue',
  sendAgain: 'Send again',
  discardTitle: 'Discard this record?',
  discardMessage: 'It will be deleted from this device and never sent. This cannot be undone.',
  discardConfirm: 'Discard the record',
  resolution: {
    happened: 'It happened',
    mistake: 'Entered by mistake',
    applied: 'Accepted when its dispatch arrived',
  },
  resolve: {
    open: 'Resolve',
    title: 'Resolve this record',
    question: 'Did it happen?',
    effect: {
      dispatch: {
        happened: 'Counts as revenue. The pack cannot be dispatched again.',
        mistake: 'Counts as no revenue. The pack stays as it is.',
      },
      use: {
        happened: 'The use stays in the patient’s trace. The pack cannot be dispatched afterwards.',
        mistake: 'The use is voided, and no longer holds the pack back.',
      },
      none: {
        happened: 'Kept on record as done. The pack stays as it is.',
        mistake: 'Kept on record as a mistake. The pack stays as it is.',
      },
    },
    confirmedWithWard: 'Confirmed with the ward',
    recordedTwice: 'Recorded twice',
    wrongPack: 'Wrong pack scanned',
    permanent: 'A decision cannot be changed afterwards.',
    save: 'Save the decision',
    saved: 'The record is resolved',
  },
  errors: {
    already_resolved: 'This record has already been resolved in another way.',
    file_missing: 'The file is no longer on this device.',
    server_restored: 'The server was restored from a backup, and may have lost this report.',
  },
};

export const zh: Translation<typeof en> = {
  title: '同步',
  subtitle: '待发送和未被接受的记录',
  syncNow: '立即同步',
  show: '显示',
  tab: { review: '待复核（{{count}}）', pending: '待发送（{{count}}）' },
  switchTo: { review: '查看待复核', resolved: '查看已处理' },
  heading: { review: '待复核', pending: '等待发送', resolved: '已处理' },
  scope: { device: '保存在本设备上', center: '来自本中心的所有设备' },
  empty: {
    review: {
      title: '没有待复核的记录',
      message: '服务器未接受的记录会显示在这里，并说明如何处理。',
    },
    pending: { title: '已全部发送', message: '没有 Wi-Fi 时保存的记录会在这里等待，并自动发送。' },
    resolved: {
      title: '还没有已处理的记录',
      message: '待复核的记录处理后，会连同备注保留在这里。',
    },
  },
  connection: {
    readOnly: {
      title: '离线，仅可查看',
      message: '应用启动后尚未连接到服务器。现在可以查询，连接后即可保存。',
    },
    offline: {
      title: '离线工作中',
      message: '可继续回收、清点、包装、发放和使用登记。服务器恢复响应后，记录会自动发送。',
    },
    connecting: { title: '连接中', message: '服务器响应后即可保存。' },
    sending: { title: '发送中', message: '记录正在发送，您可以继续工作。' },
    connected: {
      title: '已连接',
      message: '记录保存后立即发送，其他设备的变更会自动同步到本设备。',
    },
  },
  lastSync: '上次同步',
  server: '服务器',
  keepApp: '退出登录、重启或更新应用都不会丢失记录。有待发送的记录时，请勿卸载应用。',
  delayed: '发送延迟，将自动重试',
  unreadable_other: '{{count}} 条已保存的记录无法读取',
  unreadableAdvice: '请勿卸载应用。请更新应用；如仍未解决，请联系管理员。',
  waiting: '等待中',
  actionOnPack: '{{action}}：{{packName}}',
  kind: {
    collected: '回收',
    counted: '清点',
    packed: '包装',
    rewash: '返洗',
    dispatched: '发放',
    used: '使用登记',
    recalled: '召回',
    issue: '问题上报',
    signature: '签名',
    photo: '照片',
    audio: '录音',
    video: '视频',
    unknown: '无法识别的记录',
  },
  notAccepted: '未被接受',
  whyRefused: '未被接受的原因',
  refusedInState: '该包当时{{status}}。',
  whatToDo: '如何处理',
  nextStep: {
    reportUseAgain: '请打开追溯查看。如缺少这次使用，请重新登记，然后放弃此记录。',
    sendAgain: '服务器上没有此记录。请重新发送；如再次失败，请联系管理员。',
    waitForDispatch: '登记已保留，发放记录到达后会自动生效。如该包从未发放，须由质量管理员跟进。',
    reportUseToQuality: '此登记保留在患者追溯中。须立即告知质量管理员，核查该包是否安全。',
    locatePack: '该包被发放了两次。请查明它在哪个科室，以便质量管理员处理此记录。',
    fetchPack: '请立即联系科室：该包不得使用，必须取回。如已开包，须立即告知质量管理员。',
    useOtherCollection: '其他人已先回收了这套器械，记录已存在。清点时请扫描它的旧标签。',
    checkTrace: '请打开追溯查看该包的现状，如仍需此步骤请重做。此记录由质量管理员处理。',
  },
  destroy: {
    packed: { title: '请销毁标签 {{barcode}}', message: '{{time}} 打印的这张标签无效。' },
    collected: { title: '请销毁流转单 {{barcode}}', message: '如为此记录打印过流转单，该单无效。' },
  },
  fact: {
    author: '记录人',
    at: '记录时间',
    signedBy: '签名人',
    procedureDate: '手术日期',
    theatre: '手术间',
    sentBy: '发送人',
    receivedAt: '到达服务器',
    resolvedBy: '处理人',
    resolvedAt: '处理时间',
  },
  openTrace: '查看追溯',
  openIssue: '查看问题',
  sendAgain: '重新发送',
  discardTitle: '放弃此记录？',
  discardMessage: '此记录将从本设备删除且不再发送，无法撤销。',
  discardConfirm: '放弃记录',
  resolution: { happened: '确已发生', mistake: '误录', applied: '发放记录到达后已生效' },
  resolve: {
    open: '处理',
    title: '处理此记录',
    question: '是否确已发生？',
    effect: {
      dispatch: { happened: '计入收入，该包不能再次发放。', mistake: '不计入收入，该包状态不变。' },
      use: {
        happened: '使用记录保留在患者追溯中，该包此后不能发放。',
        mistake: '使用记录作废，不再阻止该包发放。',
      },
      none: { happened: '记为确已发生，该包状态不变。', mistake: '记为误录，该包状态不变。' },
    },
    confirmedWithWard: '已与科室核实',
    recordedTwice: '重复记录',
    wrongPack: '扫错了包',
    permanent: '处理结果保存后不能更改。',
    save: '保存处理结果',
    saved: '记录已处理',
  },
  errors: {
    already_resolved: '此记录已按另一种结果处理。',
    file_missing: '该文件已不在本设备上。',
    server_restored: '服务器已从备份恢复，此登记可能已丢失。',
  },
};

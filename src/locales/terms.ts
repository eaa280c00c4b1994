import type { Translation } from './translation';

export const en = {
  section: {
    Home: 'Home', Collect: 'Collect', Count: 'Count', Wash: 'Wash', Pack: 'Pack', Sterilize: 'Sterilize',
    Dispatch: 'Dispatch', ReportUse: 'Report use', Trace: 'Trace', Quality: 'Quality', Equipment: 'Equipment',
    Environment: 'Environment', Costs: 'Costs', Admin: 'Admin', Account: 'Account',
  },
  role: {
    decon: 'Decontamination', pack_steril: 'Packing and sterilization', dispatch: 'Dispatch', nurse: 'Ward nurse',
    quality: 'Quality manager', technician: 'Technician', admin: 'Administrator',
  },
  packStatus: {
    collected: 'Collected', counted: 'Counted', washed: 'Washed', packed: 'Packed', sterile: 'Sterile',
    quarantined: 'Quarantined', dispatched: 'Dispatched', used: 'Used', recalled: 'Recalled', expired: 'Expired',
  },
  centerStock: 'Center stock',
  department: 'Department',
  externalClient: 'External client',
  implant: 'Implant',
  incomplete: 'Incomplete',
  pass: 'Pass',
  fail: 'Fail',
  notDone: 'Not done',
};

export const zh: Translation<typeof en> = {
  section: {
    Home: '首页', Collect: '回收', Count: '清点', Wash: '清洗', Pack: '包装', Sterilize: '灭菌',
    Dispatch: '发放', ReportUse: '使用登记', Trace: '追溯', Quality: '质量', Equipment: '设备',
    Environment: '环境', Costs: '成本', Admin: '管理', Account: '账户',
  },
  role: {
    decon: '去污人员', pack_steril: '包装灭菌人员', dispatch: '发放人员', nurse: '临床护士',
    quality: '质量管理员', technician: '设备技术员', admin: '管理员',
  },
  packStatus: {
    collected: '已回收', counted: '已清点', washed: '已清洗', packed: '已包装', sterile: '已灭菌',
    quarantined: '已隔离', dispatched: '已发放', used: '已使用', recalled: '已召回', expired: '已过期',
  },
  centerStock: '中心库存',
  department: '科室',
  externalClient: '外部客户',
  implant: '植入物',
  incomplete: '不齐全',
  pass: '合格',
  fail: '不合格',
  notDone: '未做',
};

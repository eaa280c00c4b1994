import type { Translation } from './translation';

export const en = {
  type: {
    missing_item: 'Missing item',
    damaged: 'Damaged',
    wet_pack: 'Wet pack',
    load_fail: 'Failed load',
    contamination: 'Contamination',
    complaint: 'Complaint',
    dispute: 'Dispute',
  },
  status: { open: 'Open', investigating: 'Investigating', closed: 'Closed' },
};

export const zh: Translation<typeof en> = {
  type: {
    missing_item: '器械缺失',
    damaged: '损坏',
    wet_pack: '湿包',
    load_fail: '批次不合格',
    contamination: '污染',
    complaint: '投诉',
    dispute: '医患纠纷',
  },
  status: { open: '待处理', investigating: '调查中', closed: '已结案' },
};

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/controls/Chip';
import { isRecallOrigin, isUnsafeEventOrigin } from '@/domain/issues';
import type { IssueStatus, IssueSummary, IssueType } from '@/generated/api';
import type { Appearance, IconName } from '@/theme/icons';

export const ISSUE_TYPE_ICONS: Record<IssueType, IconName> = {
  missing_item: 'magnify-close',
  damaged: 'image-broken-variant',
  wet_pack: 'water-outline',
  load_fail: 'close-octagon-outline',
  contamination: 'biohazard',
  complaint: 'message-alert-outline',
  dispute: 'scale-balance',
};

export const ISSUE_STATUS_APPEARANCES: Record<IssueStatus, Appearance> = {
  open: { icon: 'alert-circle-outline', tone: 'amber' },
  investigating: { icon: 'magnify', tone: 'blue' },
  closed: { icon: 'check', tone: 'green' },
};

export const RECALL_ICON: IconName = 'backup-restore';

/** Red marks an issue whose packs may reach a patient. */
export function getIssueAppearance({ origin, type, status }: IssueSummary): Appearance {
  const icon = isRecallOrigin(origin) ? RECALL_ICON : ISSUE_TYPE_ICONS[type];
  if (status === 'closed') return { icon, tone: 'neutral' };
  return { icon, tone: isRecallOrigin(origin) || isUnsafeEventOrigin(origin) ? 'red' : 'indigo' };
}

export function IssueStatusChip({ status }: { status: IssueStatus }): ReactElement {
  const { t } = useTranslation();
  return <Chip label={t(`quality.status.${status}`)} {...ISSUE_STATUS_APPEARANCES[status]} />;
}

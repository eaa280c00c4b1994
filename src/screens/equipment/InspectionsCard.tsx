import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/controls/Chip';
import { Text } from '@/components/controls/Text';
import { Dialog } from '@/components/layout/Dialog';
import { ListRow } from '@/components/layout/ListRow';
import { Row, Stack } from '@/components/layout/Stack';
import { IndicatorChip } from '@/components/loads/LoadChips';
import { MediaGallery } from '@/components/media/MediaGallery';
import { joinDetails } from '@/domain/formatter';
import type { EquipmentRead, InspectionDetail } from '@/generated/api';
import { usePermission } from '@/security/useSession';
import { useFormatter } from '@/state/formatter';
import type { PagedQuery } from '@/state/pagedQuery';
import { useStaffName } from '@/state/workingSet';

import { HistoryCard } from './HistoryCard';

interface InspectionsCardProps {
  equipment: EquipmentRead;
  query: PagedQuery<InspectionDetail>;
}

export function InspectionsCard({ equipment, query }: InspectionsCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const getStaffName = useStaffName();
  const canInspect = usePermission('manage_equipment') && equipment.active;
  const [openId, setOpenId] = useState<string | null>(null);
  const openInspection = query.data?.find(({ id }) => id === openId);

  function describeInspection({ userId, checklist, media }: InspectionDetail): string {
    const failedCount = checklist.filter(({ result }) => result === 'fail').length;
    return joinDetails(
      getStaffName(userId),
      failedCount > 0 && t('equipment.inspection.failedCount', { count: failedCount }),
      media.length > 0 && t('equipment.inspection.attachmentCount', { count: media.length }),
    );
  }

  return (
    <HistoryCard
      title={t('equipment.inspection.title')}
      action={
        canInspect && {
          label: t('equipment.inspection.add'),
          onPress: () => navigation.navigate('InspectionForm', { equipment }),
        }
      }
      query={query}
      emptyText={t('equipment.inspection.empty')}
      renderItem={(inspection) => (
        <ListRow
          title={formatter.formatDateTime(inspection.inspectedAt)}
          subtitle={describeInspection(inspection)}
          trailing={<IndicatorChip isPass={inspection.isPass} />}
          hasChevron
          onPress={() => {
            setOpenId(inspection.id);
            // Its attachments may have been uploaded since the list was read.
            query.refetch();
          }}
        />
      )}
    >
      {openInspection && (
        <InspectionDialog inspection={openInspection} onClose={() => setOpenId(null)} />
      )}
    </HistoryCard>
  );
}

interface InspectionDialogProps {
  inspection: InspectionDetail;
  onClose(): void;
}

function InspectionDialog({ inspection, onClose }: InspectionDialogProps): ReactElement {
  const { t } = useTranslation();
  const time = useFormatter().formatDateTime(inspection.inspectedAt);
  const getStaffName = useStaffName();
  return (
    <Dialog title={t('equipment.inspection.formTitle')} onClose={onClose}>
      <Text variant="small">{joinDetails(time, getStaffName(inspection.userId))}</Text>
      <Stack gap="md">
        {inspection.checklist.map(({ item, result }) => (
          <Row key={item}>
            <Stack isFlexible>
              <Text>{t(`equipment.checklist.${item}`)}</Text>
            </Stack>
            {result === 'not_applicable' ? (
              <Chip tone="neutral" icon="minus" label={t('equipment.inspection.notApplicable')} />
            ) : (
              <IndicatorChip isPass={result === 'pass'} />
            )}
          </Row>
        ))}
      </Stack>
      {inspection.notes ? (
        <Stack gap="xs">
          <Text variant="overline">{t('equipment.inspection.notes')}</Text>
          <Text>{inspection.notes}</Text>
        </Stack>
      ) : null}
      <MediaGallery media={inspection.media} ownerId={inspection.id} />
    </Dialog>
  );
}

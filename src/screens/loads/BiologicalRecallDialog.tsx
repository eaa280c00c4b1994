import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MainAction } from '@/components/controls/MainAction';
import { Banner } from '@/components/feedback/Banner';
import { QueryPlaceholder } from '@/components/feedback/QueryState';
import { Dialog } from '@/components/layout/Dialog';
import { RecallScopeSummary } from '@/components/recall/RecallScopeSummary';
import { type FailedTest, useBiologicalRecallScope } from '@/state/recalls';

interface BiologicalRecallDialogProps {
  equipmentId: string;
  failedTest: FailedTest;
  mutation: { isPending: boolean; error: unknown };
  onConfirm(): void;
  onClose(): void;
}

/** Shows what a failed biological result would recall. It can be confirmed only after that. */
export function BiologicalRecallDialog(props: BiologicalRecallDialogProps): ReactElement {
  const { equipmentId, failedTest, mutation, onConfirm, onClose } = props;
  const { t } = useTranslation();
  const scope = useBiologicalRecallScope(equipmentId, failedTest);
  return (
    <Dialog
      title={t('loads.recall.title')}
      onClose={onClose}
      footer={
        <MainAction
          variant="danger"
          label={t('loads.recall.confirm')}
          mutation={mutation}
          isDisabled={!scope.data}
          onPress={onConfirm}
        />
      }
    >
      <Banner tone="red" title={t('loads.recall.warning')} message={t('loads.recall.machine')} />
      {scope.data ? <RecallScopeSummary scope={scope.data} /> : <QueryPlaceholder query={scope} />}
    </Dialog>
  );
}

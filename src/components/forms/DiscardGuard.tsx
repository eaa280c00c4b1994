import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../controls/Button';
import { Text } from '../controls/Text';
import { Dialog } from '../layout/Dialog';

/** Asks before the user leaves a screen whose form has unsaved changes. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <DiscardDialog
      onDiscard={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}

export function DiscardDialog(props: { onDiscard(): void; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('common.discardTitle')}
      onClose={props.onClose}
      footer={<Button variant="danger" label={t('common.discard')} onPress={props.onDiscard} />}
    >
      <Text>{t('common.discardMessage')}</Text>
    </Dialog>
  );
}

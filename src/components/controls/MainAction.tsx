import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/lib/api/errors';
import { useIsReadOnly } from '@/state/syncStatus';

import { Button, type ButtonProps } from './Button';
import { Banner } from '../feedback/Banner';
import { RevealFormContext } from '../layout/RevealFormContext';
import { Stack } from '../layout/Stack';

interface MainActionProps extends ButtonProps {
  /** The save that the button starts. Its progress and failure are shown here. */
  mutation: { isPending: boolean; error: unknown };
}

/** A screen's saving action. It is disabled while the app is read-only. */
export function MainAction({
  mutation,
  isDisabled,
  onPress,
  ...props
}: MainActionProps): ReactElement {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const revealForm = use(RevealFormContext);
  return (
    <Stack gap="sm">
      {mutation.error ? (
        <Banner tone="red" title={t('common.saveFailed')} message={describeError(mutation.error)} />
      ) : null}
      <Button
        variant="primary"
        isLarge
        isBusy={mutation.isPending}
        isDisabled={isDisabled || isReadOnly}
        onPress={() => {
          revealForm();
          onPress();
        }}
        {...props}
      />
    </Stack>
  );
}

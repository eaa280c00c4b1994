import type { ReactElement } from 'react';

import type { IconName } from '@/theme/icons';
import { useIsWide } from '@/theme/useTheme';

import { Button, type ButtonProps, IconButton } from '../controls/Button';

/** A button with its label on a tablet, and its icon alone on a phone. */
export function HeaderAction(props: ButtonProps & { icon: IconName }): ReactElement {
  const { icon, label, onPress, isDisabled, isBusy } = props;
  if (useIsWide()) return <Button {...props} />;
  return (
    <IconButton icon={icon} label={label} onPress={onPress} isDisabled={isDisabled || isBusy} />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/controls/Icon';
import { useDevice } from '@/device/DeviceContext';
import { sizes } from '@/theme/tokens';

interface TemplateMenuProps {
  name: string;
  onOpenForm(options: { isCopy: boolean }): void;
}

export function TemplateMenu({ name, onOpenForm }: TemplateMenuProps): ReactElement {
  const { t } = useTranslation();
  const { ActionMenu } = useDevice().controls;
  return (
    <ActionMenu
      accessibilityLabel={t('admin.templates.actions', { name })}
      actions={[
        { id: 'edit', title: t('common.edit') },
        { id: 'duplicate', title: t('admin.templates.duplicate') },
      ]}
      onSelect={(actionId) => onOpenForm({ isCopy: actionId === 'duplicate' })}
    >
      <View style={styles.anchor}>
        <Icon name="dots-vertical" />
      </View>
    </ActionMenu>
  );
}

const styles = StyleSheet.create({
  anchor: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

import { MenuView } from '@react-native-menu/menu';
import { View } from 'react-native';

import type { ActionMenuProps } from '../types';

export function ActionMenu({ actions, accessibilityLabel, onSelect, children }: ActionMenuProps) {
  return (
    <MenuView
      actions={actions.map(({ id, title, isDestructive = false }) => ({
        id,
        title,
        attributes: { destructive: isDestructive },
      }))}
      onPressAction={({ nativeEvent }) => onSelect(nativeEvent.event)}
    >
      <View accessible role="button" aria-label={accessibilityLabel}>
        {children}
      </View>
    </MenuView>
  );
}

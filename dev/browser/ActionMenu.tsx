import type { ActionMenuProps } from '@/device/types';
import { radius } from '@/theme/tokens';
import { useState } from 'react';
import { Pressable } from 'react-native';
import { Menu, useTheme } from 'react-native-paper';

export function ActionMenu({ actions, accessibilityLabel, onSelect, children }: ActionMenuProps) {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  const anchor = (
    <Pressable role="button" aria-label={accessibilityLabel} onPress={() => setIsOpen(true)}>
      {children}
    </Pressable>
  );
  // Paper's Menu animates closed on mount, and that animation cancels an early opening.
  if (!isOpen) return anchor;

  return (
    <Menu
      visible
      anchor={anchor}
      anchorPosition="bottom"
      onDismiss={() => setIsOpen(false)}
      contentStyle={{
        backgroundColor: colors.surface,
        borderColor: colors.outlineVariant,
        borderRadius: radius.card,
        borderWidth: 1,
      }}
    >
      {actions.map(({ id, title, isDestructive }) => (
        <Menu.Item
          key={id}
          title={title}
          titleStyle={isDestructive && { color: colors.error }}
          onPress={() => {
            setIsOpen(false);
            onSelect(id);
          }}
        />
      ))}
    </Menu>
  );
}

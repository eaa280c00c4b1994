import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ActionMenu } from './ActionMenu';

jest.mock('@react-native-menu/menu', () => ({ MenuView: 'MenuView' }));

test('choosing an action reports its id', () => {
  const onSelect = jest.fn();
  render(
    <ActionMenu
      actions={[{ id: 'remove', title: 'Remove' }]}
      accessibilityLabel="More"
      onSelect={onSelect}
    >
      <Text>…</Text>
    </ActionMenu>,
  );

  fireEvent(screen.getByRole('button', { name: 'More' }), 'pressAction', {
    nativeEvent: { event: 'remove' },
  });

  expect(onSelect).toHaveBeenCalledWith('remove');
});

import { fireEvent, render, screen } from '@testing-library/react-native';

import { DeviceContext } from '@/device/DeviceContext';
import '@/locales/i18n';

import { TemplateMenu } from './TemplateMenu';
import { createFakeServices } from '../../../../test/fakes/services';

test.each([
  ['Edit', false],
  ['Duplicate', true],
])('%s opens the form with isCopy %s', async (title, isCopy) => {
  const onOpenForm = jest.fn();
  render(
    <DeviceContext value={createFakeServices()}>
      <TemplateMenu name="Suture set" onOpenForm={onOpenForm} />
    </DeviceContext>,
  );

  fireEvent.press(await screen.findByLabelText('Actions for Suture set'));
  fireEvent.press(screen.getByText(title));

  expect(onOpenForm).toHaveBeenCalledWith({ isCopy });
});

import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import { ActionMenu } from './ActionMenu';

it('runs the chosen action once, and on iOS only after the sheet has left', async () => {
  const onPress = jest.fn();
  const onClose = jest.fn();
  render(
    <ActionMenu
      visible
      title="Run"
      onClose={onClose}
      actions={[{ label: 'Edit', icon: 'create', onPress }]}
    />,
  );

  await userEvent.press(screen.getByRole('button', { name: 'Edit' }));
  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onPress).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);

  fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss');
  expect(onPress).toHaveBeenCalledTimes(1);
});

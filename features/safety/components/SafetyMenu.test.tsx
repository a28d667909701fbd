import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { SafetyMenu } from './SafetyMenu';

jest.mock('@/shared/hooks/useMember', () => ({
  useMember: () => ({ id: 'ann', access: { blockedIds: [] } }),
}));
jest.mock('@/shared/hooks/usePeople', () => ({ usePerson: (id: string) => id, nameOf: String }));
jest.mock('@/shared/hooks/useCommand', () => ({ useCommand: () => ({}) }));

const menuOnPostBy = (personId: string) => (
  <SafetyMenu personId={personId} target={{ kind: 'post', commitmentId: `${personId}'s post` }} />
);

test('a report that is being written outlasts its row being recycled for the member’s own post', async () => {
  render(menuOnPostBy('bo'));
  await act(async () => fireEvent.press(screen.getByLabelText('Options for this post')));
  const { onDismiss } = screen.UNSAFE_getByType(Modal).props;
  await act(async () => fireEvent.press(screen.getByText('Report this post')));
  await act(async () => onDismiss());
  fireEvent.changeText(screen.getByLabelText('Details'), 'Twice now');

  screen.rerender(menuOnPostBy('ann'));
  expect(screen.getByLabelText('Details')).toHaveDisplayValue('Twice now');
  expect(screen.getByText(/bo isn’t told/)).toBeOnTheScreen();
});

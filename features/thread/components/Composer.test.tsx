import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Composer } from './Composer';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('@/shared/hooks/useDiscardGuard', () => ({ useDiscardGuard: jest.fn() }));
jest.mock('@/shared/hooks/useDraft', () => ({ useDraft: () => jest.requireActual('react').useState('') }));

function showComposer(store: () => Promise<boolean>) {
  const onSend = jest.fn<Promise<boolean>, [id: string, body: string]>(store);
  render(<Composer commitmentId="run" onSend={onSend} />);
  return onSend;
}

const field = () => screen.getByLabelText('Comment');
const type = (text: string) => fireEvent.changeText(field(), text);
const send = () =>
  act(async () => void fireEvent.press(screen.getByRole('button', { name: 'Send comment' })));

test('a stored comment is trimmed and clears the field, and the next has an id of its own', async () => {
  const onSend = showComposer(async () => true);
  type('  Well done \n');
  await send();
  expect(field()).toHaveDisplayValue('');
  type('Again');
  await send();

  expect(onSend.mock.calls.map(([, body]) => body)).toEqual(['Well done', 'Again']);
  expect(new Set(onSend.mock.calls.map(([id]) => id)).size).toBe(2);
});

test('the text stays when the device refuses to store it', async () => {
  const onSend = showComposer(async () => false);
  type('Well done');
  await send();
  expect(onSend).toHaveBeenCalledTimes(1);
  expect(field()).toHaveDisplayValue('Well done');
});

test('what is typed while a comment is being stored stays in the field', async () => {
  let finish = (_stored: boolean) => {};
  showComposer(() => new Promise((resolve) => (finish = resolve)));
  type('Well done');
  await send();
  type('Well doneAnd');
  await act(async () => finish(true));
  expect(field()).toHaveDisplayValue('And');
});

test.each([
  ['blank', ' \n ', 0],
  ['invisible', '\u200b', 0],
  ['501 emoji', '🔥'.repeat(501), 0],
  ['500 emoji', '🔥'.repeat(500), 1],
])('a comment that is %s is sent only if it is valid', async (_, text, sends) => {
  const onSend = showComposer(async () => true);
  type(text);
  await send();
  expect(onSend).toHaveBeenCalledTimes(sends);
});

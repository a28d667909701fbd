import { act, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';

import { Refusal } from '@/domain/input/refusals';
import { TimeLimitError } from '@/shared/services/failures';
import { callServer } from '@/shared/services/firebase/callServer';
import { signInWithToken } from '@/shared/session/signIn';

import { CodeStep } from './CodeStep';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('@/shared/session/signIn', () => ({ signInWithToken: jest.fn() }));
jest.mock('@/shared/services/firebase/callServer', () => ({
  ...jest.requireActual('@/shared/services/firebase/callServer'),
  callServer: jest.fn(),
}));

const email = 'ann@upheld.test';
const input = () => screen.getByLabelText('6-digit code');

beforeEach(() => {
  jest.mocked(callServer).mockReset().mockResolvedValue({ token: 'token' });
  jest.mocked(signInWithToken).mockReset();
  render(<CodeStep email={email} onChangeAddress={jest.fn()} />);
});

it.each(['123456', ' 123 456\n', '１２３－４５６', '١٢٣٤٥٦'])(
  'signs in by itself once %j is pasted',
  async (pasted) => {
    await userEvent.paste(input(), pasted);

    await waitFor(() => expect(signInWithToken).toHaveBeenCalledWith('token'));
    expect(jest.mocked(callServer).mock.calls).toEqual([
      ['verifyCode', { email, code: '123456', attemptId: expect.any(String) }],
    ]);
  },
);

it('spends no attempt on a code that is too short', async () => {
  await userEvent.type(input(), '12345', { submitEditing: true });

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter the 6 digits from the e-mail.');
  expect(callServer).not.toHaveBeenCalled();
});

it('spends one attempt on a wrong code that is followed by a space and Enter, and keeps the digits', async () => {
  let refuse = (_: Refusal) => {};
  jest.mocked(callServer).mockReturnValue(new Promise((_, reject) => (refuse = reject)));
  await userEvent.type(input(), '654321 ');
  fireEvent(input(), 'submitEditing');
  await act(async () => refuse(new Refusal('code-invalid')));

  expect(await screen.findByRole('alert')).toHaveTextContent('Code invalid or expired.');
  expect(input()).toHaveDisplayValue(/654321/);
  expect(callServer).toHaveBeenCalledTimes(1);
});

it('repeats the same attempt when only the last step of signing in fails', async () => {
  jest.mocked(signInWithToken).mockRejectedValueOnce(new TimeLimitError());
  await userEvent.paste(input(), '123456');
  await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  await waitFor(() => expect(signInWithToken).toHaveBeenCalledTimes(2));
  const [first, second] = jest.mocked(callServer).mock.calls;
  expect(second).toEqual(first);
});

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppleAuthenticationButton } from 'expo-apple-authentication';
import { Platform } from 'react-native';

import type { SignInProvider } from '@/domain/accounts/signIn';
import { services } from '@/shared/services/registry';

import { ProviderButtons } from './ProviderButtons';

const mockOpenWindow = jest.fn();

jest.mock('@/shared/services/registry', () => ({ services: jest.fn() }));
jest.mock('../services/signInWith', () => ({
  prepareSignIn: async (provider: string) => () => mockOpenWindow(provider),
}));

const onIos = Platform.OS === 'ios';
const ownButton = (name: string) => screen.queryByRole('button', { name: `Continue with ${name}` });

async function offer(...signInProviders: SignInProvider[]) {
  jest.mocked(services).mockReturnValue({ signInProviders } as never);
  render(<ProviderButtons />);
  await act(async () => undefined);
}

test("Apple's button is the system's own on iOS, and a tap opens one window with no wait", async () => {
  mockOpenWindow.mockReturnValue(new Promise(() => undefined));
  await offer('google', 'apple');
  const systemButton = screen.UNSAFE_queryByType(AppleAuthenticationButton);
  expect([systemButton, ownButton('Apple'), ownButton('Google')].map(Boolean)).toEqual([onIos, !onIos, true]);

  const apple = systemButton ?? ownButton('Apple')!;
  fireEvent.press(apple);
  expect(mockOpenWindow.mock.calls).toEqual([['apple']]);
  fireEvent.press(apple);
  await act(async () => undefined);
  expect(mockOpenWindow).toHaveBeenCalledTimes(1);
});

test('on iOS, Google is offered only beside Apple', async () => {
  await offer('google');
  expect(ownButton('Google') === null).toBe(onIos);
});

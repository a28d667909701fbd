import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { SECOND } from '@/domain/time';
import { useOnline } from '@/shared/services/device/online';
import { provideServices, type Services } from '@/shared/services/registry';

import { ProofPhoto } from './ProofPhoto';

const media = { urlFor: jest.fn(), knownUrlFor: jest.fn(), forget: jest.fn(async () => undefined) };
const client = new QueryClient();

const photo = (key: string) => (
  <QueryClientProvider client={client}>
    <ProofPhoto photo={{ key, width: 4, height: 3 }} label="Proof" />
  </QueryClientProvider>
);

const drawn = () => screen.UNSAFE_queryAllByType(Image).map(({ props }) => props.source.uri);
const settle = () => act(() => jest.advanceTimersByTimeAsync(10 * SECOND));

beforeEach(() => {
  jest.useFakeTimers();
  client.clear();
  media.urlFor.mockReset();
  media.knownUrlFor.mockReset();
  provideServices({ media, crashes: { report: jest.fn() } } as unknown as Services);
  media.urlFor.mockImplementation(async (key) => `file:///${key}.jpg`);
});

test('a recycled row never shows the photo that it held before, and no copy is made on disk', async () => {
  render(photo('first'));
  await settle();
  expect(drawn()).toEqual(['file:///first.jpg']);
  expect(screen.UNSAFE_getByType(Image).props.cachePolicy).toBe('memory');

  fireEvent.press(screen.getByRole('button', { name: 'Proof' }));
  expect(drawn()).toHaveLength(2);
  screen.rerender(photo('second'));
  expect(drawn()).toEqual([]);
  await settle();
  expect(drawn()).toEqual(['file:///second.jpg']);
});

test('a photo that the device is known to have shows at once, and is fetched again if it has gone', async () => {
  media.knownUrlFor.mockReturnValue('file:///first.jpg');
  render(photo('first'));
  expect(drawn()).toEqual(['file:///first.jpg']);
  await settle();
  expect(media.urlFor).not.toHaveBeenCalled();

  fireEvent(screen.UNSAFE_getByType(Image), 'error');
  expect(drawn()).toEqual([]);
  await settle();
  expect(media.urlFor).toHaveBeenCalledTimes(1);
  expect(drawn()).toEqual(['file:///first.jpg']);

  fireEvent(screen.UNSAFE_getByType(Image), 'error');
  await settle();
  expect(screen.getByText(/Tap to try again/)).toBeOnTheScreen();
});

test('only the viewer asks for the whole photo, and shows the small one meanwhile', async () => {
  media.urlFor.mockImplementation(async (_key, detail) => detail);
  render(photo('first'));
  await settle();
  fireEvent.press(screen.getByRole('button', { name: 'Proof' }));
  expect(drawn()).toEqual(['small', 'small']);
  await settle();
  expect(drawn()).toEqual(['small', 'whole']);
});

test('offline it says so, and loads by itself on reconnecting', async () => {
  useOnline.setState(false);
  media.urlFor.mockRejectedValueOnce(new Error('No network'));
  render(photo('first'));
  await settle();
  expect(screen.getByText('This photo will load when you reconnect.')).toBeOnTheScreen();

  act(() => useOnline.setState(true));
  await settle();
  expect(drawn()).toEqual(['file:///first.jpg']);
});

test('a copy that can’t be drawn is replaced on a tap', async () => {
  render(photo('first'));
  await settle();
  act(() => screen.UNSAFE_getByType(Image).props.onError());
  fireEvent.press(screen.getByRole('button', { name: 'Proof didn’t load. Try again' }));
  await settle();
  expect(media.forget).toHaveBeenCalledWith(['first']);
  expect(drawn()).toEqual(['file:///first.jpg']);
});

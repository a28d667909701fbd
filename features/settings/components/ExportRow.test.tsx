import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { unzipSync } from 'fflate';

import { useToasts } from '@/shared/components/feedback/toast';
import { sendCommand } from '@/shared/services/firebase/callServer';
import { at } from '@/tests/support/domainSamples';

import { ExportRow } from './ExportRow';

const mockDownload = jest.fn();

jest.mock('expo-sharing');
jest.mock('expo-keep-awake');
jest.mock('@/shared/services/firebase/callServer');
jest.mock('@/shared/services/registry', () => ({ services: () => ({ media: { download: mockDownload } }) }));
jest.mock('@/shared/hooks/useQueue', () => ({ useWaitingActions: () => [] }));
jest.mock('@/shared/hooks/useMember', () => ({
  useMember: () => ({ profile: { handle: 'ann' }, zone: 'UTC' }),
}));
// Jest can't run `import()`.
jest.mock('../services/loadWriter', () => ({
  loadWriter: async () => jest.requireActual('../services/writeArchive'),
}));

const press = (name: string | RegExp) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));
const copyIsKept = () => new Directory(Paths.cache, 'export').exists;

beforeEach(() => {
  jest.clearAllMocks();
  const docs = ['a', 'b'].map((id) => ({ id, createdAt: at('2027-02-10T12:00Z') }));
  jest.mocked(sendCommand).mockResolvedValue({ part: 'photos', docs, next: null });
  mockDownload.mockResolvedValue(new Uint8Array([1, 2, 3]));
  render(<ExportRow />);
});

test('the archive goes to the share sheet as a file, which is deleted on leaving', async () => {
  await press(/Export my data/);
  const [uri = '', options] = jest.mocked(shareAsync).mock.lastCall ?? [];
  expect(options).toMatchObject({ mimeType: 'application/zip' });
  expect([...unzipSync(await new File(uri).bytes())['photos/b.jpg']!]).toEqual([1, 2, 3]);

  expect(copyIsKept()).toBe(true);
  screen.unmount();
  expect(copyIsKept()).toBe(false);
});

test('after a failure it goes on from the same place', async () => {
  mockDownload.mockResolvedValueOnce(new Uint8Array(1)).mockRejectedValueOnce(new Error('Lost'));
  await press(/Export my data/);
  expect(shareAsync).not.toHaveBeenCalled();

  await press('Try again');
  expect(mockDownload.mock.calls.flat()).toEqual(['a', 'b', 'b']);
  expect(screen.getByText('It holds 2 records and 2 photos.')).toBeOnTheScreen();
});

test('Cancel does not wait for a slow photo, and leaves no file and no error', async () => {
  mockDownload.mockReturnValue(new Promise(() => undefined));
  await press(/Export my data/);
  expect(screen.getByText('Photo 1 of 2')).toBeOnTheScreen();

  await press('Cancel export');
  expect(screen.getByText('Export my data')).toBeOnTheScreen();
  expect(copyIsKept()).toBe(false);
  expect(shareAsync).not.toHaveBeenCalled();
  expect(useToasts.getState().toasts).toEqual([]);
});

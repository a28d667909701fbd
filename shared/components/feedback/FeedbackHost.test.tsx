import { act, render, screen } from '@testing-library/react-native';
import { Alert } from 'react-native';

import { askToConfirm } from './confirm';
import { FeedbackHost } from './FeedbackHost';
import { showToast } from './toast';

const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});

function ask() {
  const answered = jest.fn();
  act(
    () =>
      void askToConfirm({ title: 'Delete?', message: 'It is gone for good.', confirmLabel: 'Delete' }).then(
        answered,
      ),
  );
  return answered;
}

const press = (label: string) =>
  act(async () => alert.mock.lastCall?.[2]?.find(({ text }) => text === label)?.onPress?.());

beforeEach(() => {
  jest.useFakeTimers();
  render(<FeedbackHost />);
});

it.each([
  ['Delete', true],
  ['Cancel', false],
])('answers a press on %s with %s', async (label, answer) => {
  const answered = ask();
  await press(label);
  expect(answered).toHaveBeenCalledWith(answer);
});

it('answers no to a question that a newer one replaces', async () => {
  const first = ask();
  const second = ask();
  await press('Delete');
  expect(first).toHaveBeenCalledWith(false);
  expect(second).toHaveBeenCalledWith(true);
});

it('shows a repeated toast once, and loses none of a burst', async () => {
  await act(async () => ['One', 'One', 'Two', 'Three', 'Four'].forEach((words) => showToast(words, 'error')));
  expect(screen.getAllByText('One')).toHaveLength(1);
  expect(screen.queryByText('Four')).toBeNull();

  await act(async () => jest.runOnlyPendingTimers());
  expect(screen.queryByText('One')).toBeNull();
  expect(screen.getByText('Four')).toBeOnTheScreen();
});

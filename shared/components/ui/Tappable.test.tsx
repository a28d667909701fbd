import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { Button } from './Button';

let now = 0;

function tap(name: string, { after = 200, pageX = 100 } = {}) {
  now += after;
  fireEvent.press(screen.getByRole('button', { name }), {
    nativeEvent: { pageX, pageY: 300, timestamp: now },
    preventDefault() {},
  });
}

/** Taps "Add", which then gives way to the button described. */
function tapThenShow(next: { key: string; label: string }) {
  const onPress = jest.fn();
  render(<Button key="first" label="Add" onPress={() => {}} />, { wrapper: View });
  tap('Add', { after: 5000 });
  screen.rerender(<Button key={next.key} label={next.label} onPress={onPress} />);
  return onPress;
}

test.each([
  ['another control with the same words', { key: 'second', label: 'Add' }],
  ['the same control with other words', { key: 'first', label: 'Remove' }],
])('a double tap does not reach %s, and a later tap does', (_, next) => {
  const onPress = tapThenShow(next);
  tap(next.label, { after: 400, pageX: 108 });
  expect(onPress).not.toHaveBeenCalled();
  tap(next.label);
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a control that has not changed takes quick taps, as a stepper must', () => {
  const onPress = tapThenShow({ key: 'first', label: 'Add' });
  tap('Add');
  tap('Add');
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a quick tap on another spot counts', () => {
  const onPress = tapThenShow({ key: 'second', label: 'Remove' });
  tap('Remove', { pageX: 144 });
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a keyboard or a screen reader is never ignored', () => {
  const onPress = tapThenShow({ key: 'second', label: 'Remove' });
  const button = screen.getByRole('button');
  const sameSpot = { pageX: 100, pageY: 300, timestamp: now + 1 };
  fireEvent.press(button, { nativeEvent: { ...sameSpot, detail: 0 } });
  fireEvent.press(button, { nativeEvent: { ...sameSpot, pointerType: '' } });
  fireEvent.press(button, { nativeEvent: {} });
  fireEvent(button, 'accessibilityTap');
  expect(onPress).toHaveBeenCalledTimes(4);
});

import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, type ScrollView } from 'react-native';

import { FormScrollView } from './FormScrollView';

/** Focuses a field that ends this far down the form, and lets the keyboard leave 300 points of 700. */
function scrollsForFieldEndingAt(bottom: number, scrolled = 0) {
  const ref = createRef<ScrollView>();
  render(<FormScrollView ref={ref} testID="form" />);
  const form = screen.getByTestId('form');
  const scrollTo = jest.mocked(ref.current!.scrollTo).mockClear();
  const target = {
    measureLayout: (_: unknown, tell: (...box: number[]) => void) => tell(0, bottom - 72, 358, 72),
  };

  fireEvent(form, 'layout', { nativeEvent: { layout: { height: 700 } } });
  fireEvent.scroll(form, { nativeEvent: { contentOffset: { y: scrolled } } });
  fireEvent(form, 'focus', { target, stopPropagation: jest.fn() });
  fireEvent(form, 'layout', { nativeEvent: { layout: { height: 300 } } });
  return scrollTo.mock.calls.flat();
}

test('a field that the keyboard would cover is scrolled into view, where the system does not do so', () => {
  expect(scrollsForFieldEndingAt(600)).toEqual(Platform.OS === 'ios' ? [{ y: 316 }] : []);
});

test('a field that stays in view moves nothing', () => {
  expect(scrollsForFieldEndingAt(200)).toEqual([]);
  expect(scrollsForFieldEndingAt(600, 400)).toEqual([]);
});

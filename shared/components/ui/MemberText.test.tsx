import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { MemberText } from './MemberText';

const layOut = (text: string, lines: number) =>
  fireEvent(screen.getByText(text), 'textLayout', { nativeEvent: { lines: Array(lines).fill({}) } });

test('long text folds until More is pressed, and a recycled card starts afresh', () => {
  render(<MemberText text="Long" />);
  layOut('Long', 6);
  expect(screen.getByText('Long').props.numberOfLines).toBe(4);
  fireEvent.press(screen.getByRole('button', { name: 'More' }));
  expect(screen.getByText('Long').props.numberOfLines).toBeUndefined();

  screen.rerender(<MemberText text="Short" />);
  layOut('Short', 5);
  expect(screen.queryByRole('button')).toBeNull();
});

test('only an https address opens', () => {
  render(<MemberText text="tel:123, upheld://feed or https://example.com/a." />);
  fireEvent.press(screen.getByRole('link'));
  expect(jest.mocked(Linking.openURL).mock.calls).toEqual([['https://example.com/a']]);
});

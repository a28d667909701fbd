import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { Row } from './Row';

test.each([
  [320, 1, 1],
  [320, 2, undefined],
  [800, 2, 1],
])('%i wide with text at %i times, a row’s lines are limited to %s', (width, fontScale, limit) => {
  Dimensions.set({ window: { width, height: 640, scale: 2, fontScale } });
  render(<Row title="Addis Ababa" subtitle="Ethiopia" lines={1} />);
  expect(screen.getByText('Addis Ababa').props.numberOfLines).toBe(limit);
  expect(screen.getByText('Ethiopia').props.numberOfLines).toBe(limit);
});

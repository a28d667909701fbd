import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { PageList } from './PageList';

const listOf = (...names: string[]) => (
  <PageList
    testID="list"
    newItemsLabel="New posts"
    data={names}
    keyExtractor={String}
    renderItem={({ item }) => <Text>{item}</Text>}
  />
);

const SIZE = { width: 400, height: 900 };

const scrollTo = (y: number) =>
  fireEvent.scroll(screen.getByTestId('list'), {
    nativeEvent: { contentOffset: { x: 0, y }, contentSize: SIZE, layoutMeasurement: SIZE },
  });

beforeEach(() => jest.useFakeTimers());

test('a row that reports its size after the list has shrunk past it breaks nothing', () => {
  render(listOf('a', 'b', 'c'));
  let cell = screen.getByText('c');
  while (!cell.props.onLayout) cell = cell.parent!;
  const { onLayout } = cell.props;

  screen.rerender(listOf('a'));
  expect(() => act(() => void onLayout({ nativeEvent: { layout: SIZE } }))).not.toThrow();
});

test('a reader further down is told of a new first item, but not of one that went', async () => {
  render(listOf('b', 'c', 'd'));
  scrollTo(200);
  screen.rerender(listOf('c', 'd'));
  expect(screen.queryByText('New posts')).toBeNull();

  await act(async () => screen.rerender(listOf('a', 'c', 'd')));
  expect(screen.getByRole('button', { name: /New posts/ })).toBeTruthy();
  scrollTo(0);
  expect(screen.queryByText('New posts')).toBeNull();
});

import type { FlashListProps } from '@shopify/flash-list';
import type { RefObject } from 'react';
import type { View } from 'react-native';

export const rowNumber = (_index: number) => ({});

/** A phone's screen reader goes by where the rows are drawn. */
export const useReadingOrder = (
  _frame: RefObject<View | null>,
): Pick<FlashListProps<unknown>, 'onCommitLayoutEffect'> => ({});

import { useWindowDimensions } from 'react-native';

/** Those of `page-column` in global.css. */
const COLUMN = { maxWidth: 600, padding: 16 };

/**
 * The space between a page's content and the window's edge. A scroller reaches over it, so that shadows
 * are not clipped and a wide window scrolls wherever the pointer is.
 */
export const useGutter = () =>
  Math.max(0, Math.floor((useWindowDimensions().width - COLUMN.maxWidth) / 2)) + COLUMN.padding;

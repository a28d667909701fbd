import type { RefObject } from 'react';

/** Props for each row's own view. */
export const rowNumber = (index: number) => ({ dataSet: { row: index } });

const precedes = (one: Node, other: Node) =>
  Boolean(one.compareDocumentPosition(other) & Node.DOCUMENT_POSITION_FOLLOWING);

function sortRows(frame: HTMLElement) {
  const rows = [...frame.querySelectorAll<HTMLElement>('[data-row]')].sort(
    (one, other) => Number(one.dataset.row) - Number(other.dataset.row),
  );
  // Moving an element takes its focus away, so the others move around it.
  const focused = rows.findIndex((row) => row.contains(document.activeElement));
  const fixed = focused === -1 ? Math.floor(rows.length / 2) : focused;
  for (let at = fixed; at > 0; at--) {
    if (!precedes(rows[at - 1]!, rows[at]!)) rows[at]!.before(rows[at - 1]!);
  }
  for (let at = fixed + 1; at < rows.length; at++) {
    if (!precedes(rows[at - 1]!, rows[at]!)) rows[at - 1]!.after(rows[at]!);
  }
}

/**
 * FlashList draws a recycled row in its new place and leaves its element where it was. Tab and screen
 * readers follow the elements, so these props put them back in order.
 */
export const useReadingOrder = (frame: RefObject<HTMLElement | null>) => ({
  onCommitLayoutEffect: () => frame.current && sortRows(frame.current),
});

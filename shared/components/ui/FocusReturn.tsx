/** A phone gives the focus back by itself when a modal closes. */
export const FocusReturn = () => null;

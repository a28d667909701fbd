/** A phone's input method keeps its keys to itself. */
export const useInputMethodKey = () => () => false;

import type { Services } from './types';

let current: Services | undefined;

export function provideServices(handedIn: Services) {
  current = handedIn;
}

export function services(): Services {
  if (!current) throw new Error('The entry point has not handed in its services.');
  return current;
}

import { fold } from '../input/fold';
import { cleanHandle, type Profile } from './people';

/** For finding someone among people whom the member already knows, by any part of a name or handle. */
export const answersTo = ({ displayName, handle }: Pick<Profile, 'displayName' | 'handle'>, typed: string) =>
  [displayName, handle].some((name) => fold(name).includes(fold(cleanHandle(typed))));

import { create } from 'zustand';

import { services } from '@/shared/services/current';
import type { PushPermission } from '@/shared/services/types';

/** Null until the system has answered. */
export const usePushPermission = create<PushPermission | null>(() => null);

const learn = (answer: Promise<PushPermission>) =>
  answer.then((permission) => usePushPermission.setState(permission), services().crashes.report);

export const checkPermission = () => learn(services().push.permission());

export const askPermission = () => learn(services().push.register());

import { create } from 'zustand';

import { type PushPermission, services } from '@/shared/services/registry';

/** Null until the system has answered. */
export const usePushPermission = create<PushPermission | null>(() => null);

const learn = (answer: Promise<PushPermission>) =>
  answer.then((permission) => usePushPermission.setState(permission), services().crashes.report);

export const checkPermission = () => learn(services().push.permission());

export const askPermission = () => learn(services().push.register());

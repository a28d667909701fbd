import type { PushRecord, PushSetup } from './recordingPush';

export const CRASH_REPORT_LABEL = 'Crash report:';

/** What a browser test may set before the page loads. */
export type DevSetup = { mediaFunction?: string; hidePanel?: boolean; push?: PushSetup };

/** What the dev entry offers to browser tests and to the browser's console. */
type DevBridge = {
  signIn(token: string): Promise<unknown>;
  push: PushRecord;
  tapNotification(path: string): void;
};

declare global {
  var upheldSetup: DevSetup | undefined;
  var upheldDev: DevBridge;
}

import { Refusal } from '@/domain/refusals';
import { sendCommand } from '@/shared/firebase/callServer';
import { endSession } from '@/shared/session/lifecycle';

export async function eraseAccount(memberId: string, handle: string) {
  try {
    await sendCommand('deleteAccount', { handle });
  } catch (error) {
    // An earlier try went through, and its reply was lost.
    const alreadyGone = error instanceof Refusal && error.code === 'no-account';
    if (!alreadyGone) throw error;
  }
  await endSession(memberId, 'deleted');
}

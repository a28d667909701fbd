import { onDocumentWritten } from 'firebase-functions/firestore';

import type { Deployment } from '../context';
import { awaitsTally, tallyFocusSession } from './tallyFocusSession';
import { tallyComment, tallyReaction } from './threadTallies';

export const tallyEndpoints = ({ context, options }: Deployment) => ({
  threadTally: onDocumentWritten(
    { ...options, document: 'commitments/{commitmentId}/{part}/{entryId}', retry: true },
    async ({ params: { commitmentId, part, entryId } }) => {
      if (part === 'reactions') await tallyReaction(context(), commitmentId, entryId);
      if (part === 'comments') await tallyComment(context(), commitmentId, entryId);
    },
  ),
  focusTally: onDocumentWritten(
    { ...options, document: 'focusSessions/{sessionId}', retry: true },
    async ({ params, data }) => {
      if (awaitsTally(data?.after.data())) await tallyFocusSession(context(), params.sessionId);
    },
  ),
});

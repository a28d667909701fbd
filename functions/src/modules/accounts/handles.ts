import { collectionAt } from '@/domain/store/paths';

/** One document for each handle in use, which is what keeps handles unique. */
export const handleClaims = collectionAt<{ id: string; userId: string }>('handles');

/** Firestore reserves ids such as `__a__`, which is a valid handle. */
export const handleClaimId = (handle: string) => `@${handle}`;

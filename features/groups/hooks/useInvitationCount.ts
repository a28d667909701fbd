import { useSeats } from './useSeats';

export const useInvitationCount = () => useSeats().invitations.length;

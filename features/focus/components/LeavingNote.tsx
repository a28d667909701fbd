import { AWAY_LIMIT } from '@/domain/commitments/focusTimer';
import { SECOND } from '@/domain/time';
import { Text } from '@/shared/components/ui/Text';

export const LeavingNote = ({ pinned = false }) => (
  <Text
    variant="caption"
    tone="quiet"
    maxFontSizeMultiplier={pinned ? 1.2 : 2}
    className="text-center web:text-balance"
  >
    {`Leaving Upheld or locking your screen for more than ${AWAY_LIMIT / SECOND} seconds interrupts the session.`}
  </Text>
);

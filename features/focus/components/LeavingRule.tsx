import { AWAY_LIMIT } from '@/domain/focusTimer';
import { SECOND } from '@/domain/time';
import { Text } from '@/shared/components/ui/Text';

export const LeavingRule = () => (
  <Text variant="caption" tone="quiet" className="text-center web:text-balance">
    {`Leaving Upheld or locking your screen for more than ${AWAY_LIMIT / SECOND} seconds interrupts the session.`}
  </Text>
);

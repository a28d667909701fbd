import { ActivityIndicator } from 'react-native';

import { usePalette } from '@/shared/theme/palette';
import type { ColorToken } from '@/shared/theme/tokens';

/** Without a label it is decoration, for use inside a control that says it is busy. */
export function Spinner({ label, tone = 'flame' }: { label?: string; tone?: ColorToken }) {
  return <ActivityIndicator aria-label={label} aria-hidden={!label} color={usePalette()[tone]} />;
}

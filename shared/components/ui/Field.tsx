import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export type FieldProps = {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  className?: string;
};

type Props = FieldProps & { children: ReactNode; messageId?: string; counter?: ReactNode };

/** A label above a control, and its error or hint beneath. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  className = '',
  children,
  messageId,
  counter,
}: Props) {
  useAnnouncement(error);
  const message = error || hint;
  return (
    <View className={`gap-2 ${className}`}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {Boolean(message || counter) && (
        <View className="flex-row justify-end gap-3">
          {Boolean(message) && (
            <Text
              // An alert is read out when it appears, so it must not reuse the hint's element.
              key={error ? 'error' : 'hint'}
              id={messageId}
              role={error ? 'alert' : undefined}
              variant="caption"
              tone={error ? 'failed' : 'quiet'}
              className="flex-1"
            >
              {message}
            </Text>
          )}
          {counter}
        </View>
      )}
    </View>
  );
}

import { type ReactNode, use, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { Reveal } from './FormScrollView';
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

type Props = FieldProps & { children: ReactNode; messageId?: string; counter?: ReactNode; focused?: boolean };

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
  focused = false,
}: Props) {
  const messageLine = useRef<View>(null);
  const reveal = use(Reveal);
  // The system scrolls to a focused input, and no further.
  useEffect(() => {
    if (focused && error) reveal(messageLine.current);
  }, [focused, error, reveal]);
  useAnnouncement(error);
  const message = error || hint;
  return (
    <View className={`gap-2 ${className}`}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {Boolean(message || counter) && (
        <View ref={messageLine} className="flex-row justify-end gap-3">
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

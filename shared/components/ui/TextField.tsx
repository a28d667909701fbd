import { type ReactNode, type Ref, useId, useState } from 'react';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';

import { characterCount } from '@/domain/input/text';
import { usePalette } from '@/shared/theme/palette';

import { Field, type FieldProps } from './Field';
import { Text } from './Text';

const COUNTER_FROM = 0.8;
const LINE_HEIGHT = 22;
const VERTICAL_PADDING = 28;
const MOST_LINES = 7;

const heightOf = (lines: number) => lines * LINE_HEIGHT + VERTICAL_PADDING;

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'maxLength' | 'editable' | 'style'> & {
    value: string;
    /** Shows a counter as the text nears this many characters. Typing past it is the form's error to give. */
    limit?: number;
    /** The height that a multiline field grows from. */
    minLines?: number;
    prefix?: ReactNode;
    suffix?: ReactNode;
    disabled?: boolean;
    inputClassName?: string;
    ref?: Ref<TextInput>;
  };

const adornment = (content: ReactNode) =>
  typeof content === 'string' ? <Text tone="quiet">{content}</Text> : content;

function counterOf(value: string, limit: number) {
  const count = characterCount(value);
  if (count < limit * COUNTER_FROM) return null;
  return (
    <Text variant="caption" tone={count > limit ? 'failed' : 'quiet'}>
      {`${count}/${limit}`}
    </Text>
  );
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  className,
  limit,
  minLines = 3,
  prefix,
  suffix,
  disabled = false,
  inputClassName = '',
  selectTextOnFocus,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const palette = usePalette();
  const messageId = useId();
  const [focused, setFocused] = useState(false);
  const prefixTyped = typeof prefix === 'string' && input.value.trimStart().startsWith(prefix);
  const focusBorder = focused ? 'border-flame' : '';

  return (
    <Field
      {...{ label, hideLabel, hint, error, className, messageId, focused }}
      counter={limit !== undefined && counterOf(input.value, limit)}
    >
      <View
        className={`field-box ${error ? 'border-failed' : focusBorder} ${disabled ? 'border-line bg-quiet-tint' : ''}`}
      >
        {!prefixTyped && adornment(prefix)}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? messageId : undefined}
          aria-disabled={disabled}
          accessibilityHint={error || hint}
          readOnly={disabled}
          placeholderTextColor={palette.quiet}
          cursorColor={palette.flame}
          // Android selects again at its next layout, and the next key would replace what was typed.
          selectTextOnFocus={selectTextOnFocus && Platform.OS !== 'android'}
          maxFontSizeMultiplier={2}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={`field-input ${disabled ? 'text-quiet' : ''} ${inputClassName}`}
          style={
            input.multiline ? { minHeight: heightOf(minLines), maxHeight: heightOf(MOST_LINES) } : undefined
          }
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {adornment(suffix)}
      </View>
    </Field>
  );
}

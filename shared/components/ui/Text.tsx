import { memo } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

const VARIANTS = {
  display: 'type-display',
  title: 'type-title',
  heading: 'type-heading',
  figure: 'type-title',
  body: 'type-body',
  strong: 'type-strong',
  label: 'type-label',
  caption: 'type-caption',
  fine: 'type-fine',
};

const TONES = {
  ink: '',
  quiet: 'text-quiet',
  flame: 'text-flame',
  calm: 'text-calm',
  done: 'text-done',
  failed: 'text-failed',
  'on-flame': 'text-on-flame',
};

type Variant = keyof typeof VARIANTS;

const HEADING_LEVELS: Partial<Record<Variant, number>> = { display: 1, title: 2, heading: 2 };

/** These grow less with the device's text size, and still end up larger than the body. */
const LARGE: Variant[] = ['display', 'title', 'figure'];

type Props = TextProps & {
  variant?: Variant;
  tone?: keyof typeof TONES;
  /** Makes any variant a heading of this level. */
  level?: number;
  /** For a sentence that starts with a name, which may be in a right-to-left script. */
  leftToRight?: boolean;
};

export const Text = memo(function Text({
  variant = 'body',
  tone = 'ink',
  level = HEADING_LEVELS[variant],
  leftToRight = false,
  className = '',
  style,
  ...props
}: Props) {
  return (
    <NativeText
      role={level ? 'heading' : undefined}
      aria-level={level}
      maxFontSizeMultiplier={LARGE.includes(variant) ? 1.5 : 2}
      className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`}
      style={[
        variant === 'figure' && { fontVariant: ['tabular-nums'] },
        leftToRight && { writingDirection: 'ltr' },
        style,
      ]}
      {...props}
    />
  );
});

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

type Props = TextProps & {
  variant?: Variant;
  tone?: keyof typeof TONES;
  /** Makes any variant a heading of this level. */
  level?: number;
};

export function Text({
  variant = 'body',
  tone = 'ink',
  level = HEADING_LEVELS[variant],
  className = '',
  style,
  ...props
}: Props) {
  const isFigure = variant === 'figure';
  return (
    <NativeText
      role={level ? 'heading' : undefined}
      aria-level={level}
      maxFontSizeMultiplier={level || isFigure ? 1.5 : 2}
      className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`}
      style={isFigure ? [{ fontVariant: ['tabular-nums'] }, style] : style}
      {...props}
    />
  );
}

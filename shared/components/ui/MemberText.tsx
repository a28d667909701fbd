import { tokenize } from 'linkifyjs';
import { useMemo, useState } from 'react';
import { Linking, Platform, type TextProps, View } from 'react-native';

import { contained, hasVisibleText } from '@/domain/input/text';

import { Tappable } from './Tappable';
import { Text } from './Text';
import { useTapGuard } from './useTapGuard';

const LINE_HEIGHTS = { body: 22, caption: 20 };

/** "More" is as tall as this many lines, so folding away fewer would gain nothing. */
const BUTTON_LINES = 2;

function TextLink({ words, variant }: { words: string; variant: keyof typeof LINE_HEIGHTS }) {
  const href = words.replace(/^https/i, 'https');
  const inBrowser = Platform.OS === 'web';
  // A browser follows the link itself. There the handler only keeps the click from the card around it.
  const press = useTapGuard(() => inBrowser || void Linking.openURL(href));
  const anchor = inBrowser && { href, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } };
  return (
    <Text role="link" variant={variant} tone="calm" className="underline" onPress={press} {...anchor}>
      {words}
    </Text>
  );
}

function withLinks(text: string, variant: keyof typeof LINE_HEIGHTS) {
  if (!/https:/i.test(text)) return text;
  return tokenize(text).map(({ isLink, v: words }, index) =>
    isLink && /^https:\/\//i.test(words) ? <TextLink key={index} words={words} variant={variant} /> : words,
  );
}

type Props = {
  text: string;
  /** How many lines show before "More". */
  lines?: number;
  variant?: keyof typeof LINE_HEIGHTS;
  tone?: 'ink' | 'quiet';
  selectable?: boolean;
  className?: string;
};

function FoldingText({ text, lines = 4, variant = 'body', className, ...look }: Props) {
  const [state, setState] = useState<'short' | 'folded' | 'open'>('short');
  const open = state === 'open';
  const content = useMemo(
    () => withLinks(contained(open ? text.replace(/\n\s*\n/g, '\n\n') : text), variant),
    [text, open, variant],
  );

  const tooMany = lines + BUTTON_LINES;
  const drew = (count: number) => state === 'short' && Math.round(count) >= tooMany && setState('folded');
  const measuring: TextProps =
    Platform.OS === 'web'
      ? { onLayout: ({ nativeEvent }) => drew(nativeEvent.layout.height / LINE_HEIGHTS[variant]) }
      : { onTextLayout: ({ nativeEvent }) => drew(nativeEvent.lines.length) };

  return (
    <View className={className}>
      <Text
        variant={variant}
        numberOfLines={{ short: tooMany, folded: lines, open: undefined }[state]}
        {...measuring}
        {...look}
      >
        {content}
      </Text>
      {state !== 'short' && (
        <Tappable
          aria-expanded={open}
          onPress={() => setState(open ? 'folded' : 'open')}
          className="min-h-11 min-w-11 justify-center self-start rounded-xl"
        >
          <Text variant="label" tone="flame">
            {open ? 'Less' : 'More'}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

/**
 * A caption, note or comment: in its own direction, a few lines and then "More", with https addresses as links.
 * It holds controls, so it can't lie in a button. The key makes a list's recycled card measure afresh.
 */
export const MemberText = (props: Props) =>
  hasVisibleText(props.text) ? <FoldingText key={props.text} {...props} /> : null;

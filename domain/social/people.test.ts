import { handleField, peerLinkId } from './people';

test.each([' @Ann_Lee ', '@ ann_lee', 'ＡＮＮ＿ＬＥＥ', '\u202aann_lee\u202c'])(
  'the handle typed as %j is ann_lee',
  (typed) => {
    expect(handleField.parse(typed)).toBe('ann_lee');
  },
);

test.each([
  ['@an', 'A handle has at least 3 characters.'],
  ['a'.repeat(21), 'A handle has at most 20 characters.'],
  ['ann lee', 'Use only a–z, 0–9 and _.'],
  ['änn', 'Use only a–z, 0–9 and _.'],
])('the handle %j is refused with its cause', (typed, message) => {
  expect(handleField.safeParse(typed).error?.issues[0]?.message).toBe(message);
});

test('a pair has one link, whoever asks', () => {
  expect(peerLinkId('ben', 'ann')).toBe(peerLinkId('ann', 'ben'));
  expect(peerLinkId('ann', 'ben')).not.toBe(peerLinkId('ann', 'cat'));
});

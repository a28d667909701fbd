import { avatarCut, frameRatio, renditionSize, storedSize } from './photoSize';

test.each([
  [3024, 4032, 1200, 1600],
  [4032, 3024, 1600, 1200],
  [1600, 900, 1600, 900],
  [1601, 1601, 1600, 1600],
  [320, 240, 320, 240],
  [20_000, 2, 1600, 1],
])('a %i×%i picture is stored at %i×%i', (width, height, storedWidth, storedHeight) => {
  expect(storedSize({ width, height })).toEqual({ width: storedWidth, height: storedHeight });
});

test('an avatar is the middle square of a picture, at most 512 pixels wide and never enlarged', () => {
  expect(avatarCut({ width: 3024, height: 4032 })).toEqual({
    crop: { originX: 0, originY: 504, width: 3024, height: 3024 },
    size: { width: 512, height: 512 },
  });
  expect(avatarCut({ width: 301, height: 200 })).toEqual({
    crop: { originX: 50, originY: 0, width: 200, height: 200 },
    size: { width: 200, height: 200 },
  });
});

test('a card follows its photo’s shape, short of a sliver', () => {
  const ratios = [1200, 1, 90_000].map((height) => frameRatio({ width: 1600, height }));
  expect(ratios).toEqual([4 / 3, 2, 4 / 5]);
});

test.each([
  ['card', 1600, 1200, 720, 540],
  ['card', 1200, 1600, 720, 960],
  ['card', 1600, 400, 1440, 360],
  ['card', 400, 300, 400, 300],
  ['avatar', 512, 512, 128, 128],
] as const)('for a %s, %i×%i shrinks to %i×%i', (kind, width, height, smallWidth, smallHeight) => {
  expect(renditionSize({ width, height }, kind)).toEqual({ width: smallWidth, height: smallHeight });
});

import { photoKey, photoKeyField, photoOwner } from './photo';

const UUID = '0b0e6a52-52c1-4d0c-9a55-0e1f6f2a7c11';

test("a photo's key names its owner, also one whose id has an underscore", () => {
  expect(photoOwner(photoKeyField.parse(photoKey('ann_lee', UUID)))).toBe('ann_lee');
});

test.each([UUID, `_${UUID}`, `ann/x_${UUID}`, `ann_${UUID}.jpg`])("%s is no photo's key", (key) => {
  expect(photoKeyField.safeParse(key).success).toBe(false);
});

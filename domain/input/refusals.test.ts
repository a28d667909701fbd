import { isRefusalCode, Refusal } from './refusals';

test('a refusal carries the words that the member sees', () => {
  const codes = ['code-invalid', 'deadline-passed', 'group-full'] as const;
  expect(codes.map((code) => new Refusal(code).message)).toEqual([
    'Code invalid or expired.',
    'Deadline passed — outcome is final.',
    'Group is full.',
  ]);
});

test("a fault's code is never taken for a refusal", () => {
  expect(['group-full', 'functions/internal', 'toString', undefined, 5].filter(isRefusalCode)).toEqual([
    'group-full',
  ]);
});

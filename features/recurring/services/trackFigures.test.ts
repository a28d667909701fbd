import { trackFigures } from './trackFigures';

test('a run crosses months and days away, and ends at a miss', () => {
  const months = {
    '2027-02': { kept: [1, 5, 7], missed: [6], away: [2, 3, 4] },
    '2027-01': { kept: [30, 31], missed: [29] },
  };
  expect(trackFigures({ months })).toEqual({ run: 1, best: 4, percent: 71 });
});

test('a short week’s misses follow its Sunday’s completion', () => {
  const months = { '2027-02': { kept: [14], missed: [14, 14] } };
  expect(trackFigures({ months })).toEqual({ run: 0, best: 1, percent: 33 });
});

import { formatsFor } from './formats';
import { i18n } from './index';

const en = formatsFor('en', i18n.getFixedT('en'), 0);
const ko = formatsFor('ko', i18n.getFixedT('ko'), 0);

it('gives only the range where a pin is not exact, and says when the sea is crossed', () => {
  const nextDoor = { distanceKm: 0, approx: true, crossesSea: false };
  expect(en.distance({ ...nextDoor, distanceRangeKm: [0, 18] })).toBe('0–18\u00a0km');
  expect(ko.distance({ ...nextDoor, distanceRangeKm: [0, 18] })).toBe('0~18km');

  const toJeju = { distanceKm: 190, approx: true, distanceRangeKm: null, crossesSea: true };
  expect(en.distance(toJeju)).toBe('approx. 190\u00a0km · by ferry');
});

it('never reads silence on extra charges as a promise', () => {
  expect(en.extraCharges(null)).toBe('Not stated');
  expect(en.extraCharges([])).toBe('No extra charges');
});

it('gives a time its year only when that is not the current one', () => {
  expect(en.dateTime('2019-03-05T00:00:00Z')).toBe('Mar 5, 2019, 09:00');
  expect(en.dateTime(Date.now())).toMatch(/^\w+ \d+, \d\d:\d\d$/);
});

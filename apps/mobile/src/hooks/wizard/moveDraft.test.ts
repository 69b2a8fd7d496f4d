import { requestFrom } from './moveBody';
import { moveDraftSchema } from './moveDraft';
import { stepProblem } from './moveSteps';
import { planOf, withPlan } from './servicePlans';

const region = { region: '11680', regionName: '서울 강남구', regionNameEn: 'Gangnam-gu, Seoul' };
const stop = {
  search: '테헤란로',
  place: { label: '서울특별시 강남구 테헤란로 152', lat: 37.5, lon: 127.03, ...region },
  detail: '',
  floor: '3',
  hasElevator: true,
};
/** As the first release saved it. */
const stored = {
  moveType: 'home',
  origin: stop,
  destination: { ...stop, floor: 'B1' },
  moveDate: '2027-03-17',
  timeSlot: 'am',
  items: [{ catalogId: 'bed', qty: 1, note: '퀸' }],
  wants: ['packing'],
  photoUrls: [],
  sent: { body: '{}', key: 'sample-key' },
};
const draft = moveDraftSchema.parse(stored);

it('opens a draft without the optional answers whole, and sends none of them', () => {
  expect(draft).toMatchObject(stored);
  expect(requestFrom(draft)).toMatchObject({ destination: { floor: -1 }, items: stored.items });
  expect(JSON.stringify(requestFrom(draft))).not.toMatch(/homeSize|truckAccess|size|null/);
});

it('reads a home size as typed, refuses nonsense, and drops it from a small move', () => {
  expect(requestFrom({ ...draft, homeSize: '２４평' })?.homeSizePyeong).toBe(24);
  expect(stepProblem('belongings', { ...draft, homeSize: '넓음' }, 0)).toBe('home_size_range');
  const small = requestFrom({ ...draft, moveType: 'small', homeSize: '넓음' });
  expect(small).toMatchObject({ moveType: 'small', homeSizePyeong: undefined });
});

it('changes plan without touching the other services', () => {
  const full = withPlan(['ladder_truck'], 'full');
  expect(full).toEqual(['packing', 'unpacking', 'loading', 'ladder_truck']);
  expect(withPlan(full, 'basic')).toEqual(['loading', 'ladder_truck']);
  expect([full, withPlan(full, 'semi'), []].map(planOf)).toEqual(['full', 'semi', undefined]);
});

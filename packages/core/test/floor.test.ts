import { expect, it } from 'vitest';
import { typedFloorField } from '../src';

it.each(['옥탑', '옥탑방', '3층 옥탑', '옥상', 'Rooftop', '옥탑'.normalize('NFD')])(
  'asks which floor %s is on',
  (typed) =>
    expect(typedFloorField.safeParse(typed).error?.issues).toMatchObject([
      { message: 'rooftop_floor' },
    ]),
);

it.each([
  ['반 지하', -1],
  ['지층', -1],
  ['지하층', -1],
  ['지상 2층', 2],
])('reads %s as floor %d', (typed, floor) => expect(typedFloorField.parse(typed)).toBe(floor));

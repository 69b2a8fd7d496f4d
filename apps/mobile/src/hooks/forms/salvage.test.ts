import { z } from 'zod';

import { salvage } from './salvage';

const schema = z.object({
  slot: z.enum(['am', 'pm']),
  date: z.iso.date().optional(),
  stop: z.object({ floor: z.string(), note: z.string() }),
  items: z.array(z.object({ id: z.enum(['bed', 'box']), qty: z.number() })),
});
const blank: z.infer<typeof schema> = { slot: 'am', stop: { floor: '', note: '' }, items: [] };
const bed = { id: 'bed', qty: 1 };

it('fills in fields that an older draft lacks, and counts it as whole', () => {
  expect(salvage(schema, { slot: 'pm', stop: { floor: '3' }, items: [bed] }, blank)).toEqual({
    value: { slot: 'pm', stop: { floor: '3', note: '' }, items: [bed] },
    isWhole: true,
  });
});

it('loses only the parts that no longer fit, and says so', () => {
  const stored = {
    slot: 'night',
    date: 'soon',
    stop: { floor: 3, note: 'Narrow stairs' },
    items: [{ id: 'piano', qty: 1 }, bed, null],
  };
  expect(salvage(schema, stored, blank)).toEqual({
    value: { slot: 'am', stop: { floor: '', note: 'Narrow stairs' }, items: [bed] },
    isWhole: false,
  });
});

it('gives up on a draft that lacks a required part and has no blank', () => {
  expect(salvage(schema, { slot: 'pm' })).toEqual({ value: undefined, isWhole: false });
});

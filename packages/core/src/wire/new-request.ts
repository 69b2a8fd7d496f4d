import { z } from 'zod';
import { catalog, catalogIds, itemSizeIds } from '../catalog';
import { daySchema } from '../input/day';
import { floorSchema } from '../input/floor';
import { addressLabelText, addressText, noteText } from '../input/text';
import { plainTyping } from '../input/typing';
import { limits } from '../limits';
import { problem } from '../problems';
import { loadProblem } from '../rules/load';
import { moveTypes, timeSlots, truckAccesses } from '../vocabulary';
import { setOf, uploadUrlSchema } from './common';
import { pointSchema } from './geo';
import { revisionSchema, serviceSetSchema } from './quote';

export const newAddressSchema = pointSchema.extend({
  label: addressLabelText,
  detail: addressText.default(''),
  floor: floorSchema,
  hasElevator: z.boolean(),
  truckAccess: z.enum(truckAccesses).nullish(),
});
export type NewAddress = z.infer<typeof newAddressSchema>;

type Dwelling = Pick<NewAddress, 'label' | 'detail' | 'floor'>;

export function isSameAddress(a: Dwelling, b: Dwelling): boolean {
  const bare = (text: string): string => plainTyping(text).replace(/\s/g, '').toLowerCase();
  return (
    a.floor === b.floor && bare(a.label) === bare(b.label) && bare(a.detail) === bare(b.detail)
  );
}

export const newItemSchema = z
  .object({
    catalogId: z.enum(catalogIds),
    qty: z
      .int(problem('quantity_range'))
      .min(1, problem('quantity_range'))
      .max(limits.itemQuantity, problem('quantity_range')),
    note: noteText.default(''),
    size: z.enum(itemSizeIds, problem('size_unknown')).nullish(),
  })
  .refine(({ catalogId, size }) => !size || catalog[catalogId].sizes?.includes(size), {
    ...problem('size_unknown'),
    path: ['size'],
  });
export type NewItem = z.infer<typeof newItemSchema>;

/** The move date's range depends on the clock, so `moveDateProblem` checks it. */
export const newRequestSchema = z
  .object({
    moveType: z.enum(moveTypes),
    origin: newAddressSchema,
    destination: newAddressSchema,
    moveDate: daySchema,
    timeSlot: z.enum(timeSlots),
    items: z.array(newItemSchema),
    photoUrls: setOf(uploadUrlSchema).max(limits.photos, problem('too_many_photos')).default([]),
    wants: serviceSetSchema.default([]),
    note: noteText.nullish(),
    homeSizePyeong: z
      .number(problem('home_size_range'))
      .min(1, problem('home_size_range'))
      .max(limits.homeSizePyeong, problem('home_size_range'))
      .nullish(),
  })
  .superRefine((request, context) => {
    if (isSameAddress(request.origin, request.destination)) {
      context.addIssue({ code: 'custom', message: 'same_address', path: ['destination'] });
    }
    const message = loadProblem(request.moveType, request.items);
    if (message) context.addIssue({ code: 'custom', message, path: ['items'] });
  });
export type NewRequest = z.infer<typeof newRequestSchema>;

export const requestEditSchema = newRequestSchema.safeExtend({
  revision: revisionSchema.optional(),
});
export type RequestEdit = z.infer<typeof requestEditSchema>;

/** The parts of a request that an edit can change. */
export const requestFieldSchema = newRequestSchema.keyof();
export type RequestField = z.infer<typeof requestFieldSchema>;

import { z } from 'zod';
import { problem } from '../problems';

/** Two digits for a province, five for a district. */
export const regionCodeSchema = z.string().regex(/^\d{2}(\d{3})?$/, problem('unknown_region'));

export const pointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Point = z.infer<typeof pointSchema>;

const degrees = z.string().trim().min(1).transform(Number);

export const pointQuerySchema = z.object({ lat: degrees, lon: degrees }).pipe(pointSchema);

/** `LAT,LON` */
export const pointTextSchema = z
  .string()
  .regex(/^[^,]+,[^,]+$/)
  .transform((text) => {
    const [lat = '', lon = ''] = text.split(',');
    return { lat, lon };
  })
  .pipe(pointQuerySchema);

export const regionSchema = z.object({ code: z.string(), name: z.string(), nameEn: z.string() });
export type Region = z.infer<typeof regionSchema>;

export const namedRegionShape = {
  region: z.string(),
  regionName: z.string(),
  regionNameEn: z.string(),
};

/**
 * `address`: a street address found in the imported data. `typed`: a street that could not be
 * confirmed, kept as it was typed. `area`: a district, neighbourhood or road, without a number.
 */
export const placeKinds = ['address', 'typed', 'area'] as const;

/** The geocoder always gives `kind` and `atDistrictCenter`; a place kept in a draft may lack them. */
export const placeSchema = pointSchema.extend({
  label: z.string(),
  ...namedRegionShape,
  kind: z.enum(placeKinds).optional(),
  /** The point says no more than which district this is. */
  atDistrictCenter: z.boolean().optional(),
  neighbourhood: z.string().optional(),
  postcode: z.string().optional(),
  /** What was typed after a confirmed address: 101동 1203호. */
  unit: z.string().optional(),
});
export type Place = z.infer<typeof placeSchema>;

export const distanceSchema = z.object({
  /** Between the two pins. */
  distanceKm: z.number(),
  /** An estimate from the straight line, for want of a route. */
  approx: z.boolean(),
  /** Whole kilometres that hold the true distance. Null unless a pin is only its district's centre. */
  distanceRangeKm: z.tuple([z.number(), z.number()]).nullable(),
  /** The truck must take a ferry. */
  crossesSea: z.boolean(),
});
export type Distance = z.infer<typeof distanceSchema>;

export const outlineSchema = regionSchema.extend({
  center: pointSchema,
  /** Closed rings of `[lon, lat]`. */
  rings: z.array(z.array(z.tuple([z.number(), z.number()]))),
});
export type Outline = z.infer<typeof outlineSchema>;

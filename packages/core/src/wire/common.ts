import { z } from 'zod';
import { problem } from '../problems';

// Replies are built by the server from checked data, so their strings carry a format only as
// documentation.
export const idSchema = z.string().meta({ format: 'uuid' });
export const instantSchema = z.string().meta({ format: 'date-time' });
export const replyDaySchema = z.string().meta({ format: 'date' });

/** An id that a caller sends. One of another form can name no record. */
export const givenIdSchema = z.guid(problem('not_found')).toLowerCase();

export const uploadUrlSchema = z
  .string()
  .regex(/^\/uploads\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, problem('upload_missing'));

export const emptySchema = z.object({});

export const pageQuerySchema = z.object({ cursor: z.string().optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** A list in which a repeated value counts once. */
export function setOf<Item extends z.ZodType>(item: Item): z.ZodArray<Item> {
  return z.array(item).overwrite((values) => [...new Set(values)]);
}

export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;

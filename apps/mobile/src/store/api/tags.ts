export const tagTypes = [
  'Me',
  'Inquiry',
  'Verification',
  'Submission',
  'Partner',
  'Review',
  'Report',
  'Deletion',
  'Request',
  'Quotes',
  'Job',
  'Notice',
  'QueueCounts',
  'Recheck',
] as const;

export type TagType = (typeof tagTypes)[number];

/** A bare type stands for all of its lists and records. */
export type Tag = TagType | { type: TagType; id: string };

export function one(type: TagType, id: string): Tag {
  return { type, id };
}

export function listOf(type: TagType): Tag {
  return { type, id: 'LIST' };
}

/** Everything that shows a request or its quotes. */
export function aroundRequest(id: string): Tag[] {
  return [one('Request', id), one('Quotes', id), listOf('Request'), listOf('Job')];
}

/** Everything that a partner's verification decides, for the partner and for operators. */
export const aroundVerification: Tag[] = [
  'Verification',
  'Submission',
  'Partner',
  'Request',
  'Job',
  'QueueCounts',
  'Recheck',
];

/** Everything that waits for an operator. */
export const aroundQueues: Tag[] = [
  listOf('Submission'),
  'Recheck',
  'Report',
  'Deletion',
  'Inquiry',
  'QueueCounts',
];

import { limits } from '../limits';
import type { ProblemTable } from './table';

export const uploadProblems = {
  upload_missing: [400, 'This photo is no longer stored. Please add it again.'],
  upload_too_large: [413, `A photo can be at most ${limits.uploadMegabytes} MB.`],
  upload_too_many_pixels: [
    413,
    `This photo is too large to read. The limit is ${limits.uploadMegapixels} megapixels, and less if it is progressive.`,
  ],
  upload_format: [415, 'Use a JPEG, PNG or WebP photo. HEIC and damaged files cannot be read.'],
  too_many_uploads: [429, `You can upload ${limits.uploadsPerDay} photos a day.`],
} as const satisfies ProblemTable;

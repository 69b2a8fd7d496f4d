import { limits } from '../limits';
import type { ProblemTable } from './table';

export const uploadProblems = {
  upload_missing: [400, 'This photo is no longer stored. Please add it again.'],
  upload_too_large: [413, `A file can be at most ${limits.uploadMegabytes} MB.`],
  upload_too_many_pixels: [
    413,
    `This photo is too large to read. The limit is ${limits.uploadMegapixels} megapixels, and less if it is progressive.`,
  ],
  upload_format: [
    415,
    'Use a JPEG, PNG or WebP photo, or a PDF. HEIC and damaged files cannot be read.',
  ],
  pdf_locked: [
    415,
    'This PDF is locked with a password. Save a copy without one, or send a photo of it.',
  ],
  pdf_damaged: [415, 'This PDF is damaged. Download it again, or send a photo of it.'],
  pdf_too_many_pages: [
    413,
    `A PDF can have at most ${limits.pdfPages} pages. Send only the pages that are needed.`,
  ],
  pdf_too_complex: [413, 'This PDF is too complex to read. Send a photo or a screenshot of it.'],
  too_many_uploads: [429, `You can upload ${limits.uploadsPerDay} files a day.`],
} as const satisfies ProblemTable;

import { parentPort, workerData } from 'node:worker_threads';
import { displayableSize, limits, type ImageSize, type ProblemCode } from '@moving-quotes/core';
import { copyIn, HeapLimitError, startPdfium, type Pdfium } from './pdfium';

/** All pages as one sheet of RGB pixels, or why there is none. */
export type Rendering =
  (ImageSize & { pixels: Uint8Array<ArrayBuffer> }) | { problem: ProblemCode };

/** An A4 page at about 200 dpi. */
const PAGE_WIDTH = 1700;
const PAGE_GAP = 24;
const GAP_COLOUR = 0xff999999;
const PAPER_COLOUR = 0xffffffff;

// From fpdfview.h.
const LOCKED_ERRORS = [4, 5];
const THREE_BYTES_A_PIXEL = 2;
const DRAW_ANNOTATIONS = 0x01;
const RGB_ORDER = 0x10;

/** A page's height at the common width, or NaN if the page cannot be read. */
function pageHeight(library: Pdfium, document: number, index: number): number {
  const size = copyIn(library, new Uint8Array(8));
  library.FPDF_GetPageSizeByIndexF(document, index, size);
  const { getValue } = library.pdfium;
  return (PAGE_WIDTH * getValue(size + 4, 'float')) / getValue(size, 'float');
}

function drawPages(library: Pdfium, document: number, heights: number[]): Rendering {
  const wholeHeight = heights.reduce((sum, height) => sum + PAGE_GAP + height);
  const { width, height } = displayableSize({ width: PAGE_WIDTH, height: wholeHeight });
  const scale = height / wholeHeight;
  const stride = width * 3;
  const address = library.pdfium.wasmExports.malloc(stride * height);
  const sheet = library.FPDFBitmap_CreateEx(width, height, THREE_BYTES_A_PIXEL, address, stride);
  library.FPDFBitmap_FillRect(sheet, 0, 0, width, height, GAP_COLOUR);

  let top = 0;
  for (const [index, fullHeight] of heights.entries()) {
    const page = library.FPDF_LoadPage(document, index);
    if (!page) return { problem: 'pdf_damaged' };
    const place = [0, Math.round(top * scale), width, Math.ceil(fullHeight * scale)] as const;
    library.FPDFBitmap_FillRect(sheet, ...place, PAPER_COLOUR);
    library.FPDF_RenderPageBitmap(sheet, page, ...place, 0, DRAW_ANNOTATIONS | RGB_ORDER);
    library.FPDF_ClosePage(page);
    top += fullHeight + PAGE_GAP;
  }
  return { width, height, pixels: library.pdfium.HEAPU8.slice(address, address + stride * height) };
}

function render(library: Pdfium, bytes: Uint8Array): Rendering {
  const document = library.FPDF_LoadMemDocument(copyIn(library, bytes), bytes.length, '');
  if (!document) {
    const isLocked = LOCKED_ERRORS.includes(library.FPDF_GetLastError());
    return { problem: isLocked ? 'pdf_locked' : 'pdf_damaged' };
  }
  const length = library.FPDF_GetPageCount(document);
  if (length > limits.pdfPages) return { problem: 'pdf_too_many_pages' };
  const heights = Array.from({ length }, (_, index) => pageHeight(library, document, index));
  if (length === 0 || !heights.every(Number.isFinite)) return { problem: 'pdf_damaged' };
  return drawPages(library, document, heights);
}

const library = await startPdfium();
try {
  const rendering = render(library, workerData as Uint8Array);
  parentPort?.postMessage(rendering, 'pixels' in rendering ? [rendering.pixels.buffer] : []);
} catch (error) {
  // PDFium stops itself when it meets something that it cannot survive.
  const problem = error instanceof HeapLimitError ? 'pdf_too_complex' : 'pdf_damaged';
  parentPort?.postMessage({ problem } satisfies Rendering);
}

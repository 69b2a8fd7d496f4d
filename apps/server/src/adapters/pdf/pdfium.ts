import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';
import { readFont } from '../fonts';

export type Pdfium = WrappedPdfiumModule;

/** Holds a colour A4 page scanned at 600 dpi, beside the five pages drawn. */
const MOST_HEAP_BYTES = 256e6;
const HANGUL_CHARSET = 129;
const BOLD_WEIGHT = 600;
const POINTER_BYTES = 4;

// Node has this, but TypeScript describes it only among the browser's types.
declare const WebAssembly: {
  compile(bytes: Uint8Array): Promise<object>;
  instantiate(module: object, imports: object): Promise<object>;
};

/** PDFium asked for more memory than it may have. */
export class HeapLimitError extends Error {}

/** Copies bytes to where PDFium can read them. */
export function copyIn({ pdfium }: Pdfium, bytes: Uint8Array): number {
  const address = pdfium.wasmExports.malloc(bytes.length);
  pdfium.HEAPU8.set(bytes, address);
  return address;
}

/**
 * Hangul in a font that the PDF does not embed comes out blank unless PDFium is given one. This is
 * FPDF_SYSFONTINFO of fpdf_sysfontinfo.h, in which a font's handle is here its weight's number.
 */
function supplyKoreanFont(library: Pdfium): void {
  const { pdfium } = library;
  const [regular, bold] = [readFont('Regular'), readFont('Bold')];

  function mapFont(_self: number, weight: number, _italic: number, charset: number): number {
    return charset === HANGUL_CHARSET ? Math.max(weight, 1) : 0;
  }
  function getFontData(
    _self: number,
    weight: number,
    table: number,
    to: number,
    room: number,
  ): number {
    if (table !== 0) return 0;
    const font = weight >= BOLD_WEIGHT ? bold : regular;
    if (room >= font.length) pdfium.HEAPU8.set(font, to);
    return font.length;
  }

  const fields = Object.values({
    version: 1,
    Release: 0,
    EnumFonts: 0,
    MapFont: pdfium.addFunction(mapFont, 'iiiiiiii'),
    GetFont: 0,
    GetFontData: pdfium.addFunction(getFontData, 'iiiiii'),
    GetFaceName: 0,
    GetFontCharset: 0,
    DeleteFont: 0,
  });
  const struct = Buffer.alloc(fields.length * POINTER_BYTES);
  fields.forEach((field, index) => struct.writeUInt32LE(field, index * POINTER_BYTES));
  library.FPDF_SetSystemFontInfo(copyIn(library, struct));
}

/** Starts PDFium for one document. Nothing is ever freed, since its thread ends afterwards. */
export async function startPdfium(): Promise<Pdfium> {
  const wasm = createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm');
  const module = await WebAssembly.compile(await readFile(wasm));
  const library = await init({
    print: () => undefined,
    printErr: () => undefined,
    // A thread's resource limits do not cover WebAssembly, so its growth is checked here.
    instantiateWasm(imports, receive) {
      const grow = imports.env?.emscripten_resize_heap as (bytes: number) => boolean;
      const emscripten_resize_heap = (bytes: number): boolean => {
        if (bytes >>> 0 > MOST_HEAP_BYTES) throw new HeapLimitError();
        return grow(bytes);
      };
      const env = { ...imports.env, emscripten_resize_heap };
      void WebAssembly.instantiate(module, { ...imports, env }).then((instance) =>
        receive(instance as never),
      );
      return {};
    },
  });
  library.PDFiumExt_Init();
  supplyKoreanFont(library);
  return library;
}

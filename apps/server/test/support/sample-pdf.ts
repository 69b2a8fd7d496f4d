import { PDFDocument, PDFString, rgb, type PDFPage } from 'pdf-lib';

const A4: [number, number] = [595, 842];

/** Draws with PDF's own operators. The font `/Batang` is named but, as in many Korean PDFs, not embedded. */
export function drawRaw(page: PDFPage, operators: string | Uint8Array) {
  const { context } = page.doc;
  const Batang = {
    Type: 'Font',
    Subtype: 'Type0',
    BaseFont: 'Batang',
    Encoding: 'UniKS-UCS2-H',
    DescendantFonts: [
      {
        Type: 'Font',
        Subtype: 'CIDFontType2',
        BaseFont: 'Batang',
        CIDSystemInfo: {
          Registry: PDFString.of('Adobe'),
          Ordering: PDFString.of('Korea1'),
          Supplement: 1,
        },
        W: [1, 95, 600],
        FontDescriptor: { Type: 'FontDescriptor', FontName: 'Batang', Flags: 6, StemV: 80 },
      },
    ],
  };
  page.node.setFontDictionary(context.obj('Batang'), context.register(context.obj(Batang)));
  page.node.addContentStream(context.register(context.flateStream(operators)));
}

/** A PDF of A4 pages, each filled by `draw`. */
export async function buildPdf(pages: number, draw: (page: PDFPage, index: number) => unknown) {
  const document = await PDFDocument.create();
  for (let index = 0; index < pages; index++) await draw(document.addPage(A4), index);
  return Buffer.from(await document.save({ useObjectStreams: false }));
}

/** Each page has `title` in its top quarter, and a red seal in its bottom quarter. */
export function samplePdf({ pages = 1, title = '사업자등록증 견본' } = {}) {
  const text = Buffer.from(title, 'utf16le').swap16().toString('hex');
  return buildPdf(pages, (page) => {
    drawRaw(page, `BT /Batang 36 Tf 70 720 Td <${text}> Tj ET`);
    page.drawCircle({ x: 480, y: 110, size: 50, color: rgb(0.8, 0, 0) });
  });
}

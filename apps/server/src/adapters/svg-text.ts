import { create, type Font } from 'fontkit';
import { readFont, type FontWeight } from './fonts';

interface TextStyle {
  x: number;
  /** The baseline. */
  y: number;
  size: number;
  bold?: boolean;
  anchor?: keyof typeof ANCHORS;
  fill?: string;
}

const ANCHORS = { start: 0, middle: 0.5, end: 1 };

const opened: Partial<Record<FontWeight, Font>> = {};

/** One line of text as SVG outlines, which look the same on a machine with no Korean font. */
export function svgText(text: string, style: TextStyle): string {
  const { x, y, size, bold, anchor = 'start', fill = 'black' } = style;
  const weight = bold ? 'Bold' : 'Regular';
  const font = (opened[weight] ??= create(readFont(weight)) as Font);
  const { glyphs, positions, advanceWidth } = font.layout(text);

  let pen = -advanceWidth * ANCHORS[anchor];
  const outlines = glyphs.map((glyph, index) => {
    const outline = glyph.path.translate(pen, 0).toSVG();
    pen += positions[index]?.xAdvance ?? 0;
    return outline;
  });
  const scale = size / font.unitsPerEm;
  return `<path fill="${fill}" transform="translate(${x} ${y}) scale(${scale} ${-scale})" d="${outlines.join('')}"/>`;
}

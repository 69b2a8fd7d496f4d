export interface ImageSize {
  width: number;
  height: number;
}

/** Enough to read the small print of an A4 certificate. */
const LONG_SIDE = 2400;
/** A long screenshot is not made narrower than a phone's screen to fit the long side. */
const SHORT_SIDE = 1080;
/** Five A4 pages. Android draws no image of over 100 MB, at four bytes a pixel. */
const MOST_PIXELS = 21e6;
/** JPEG's own limit. */
const LONGEST_SIDE = 65_500;

function scaled({ width, height }: ImageSize, wanted: number): ImageSize {
  const scale = Math.min(
    1,
    wanted,
    Math.sqrt(MOST_PIXELS / (width * height)),
    LONGEST_SIDE / Math.max(width, height),
  );
  const side = (length: number): number => Math.max(1, Math.round(length * scale));
  return { width: side(width), height: side(height) };
}

/** The size, made smaller only if a phone could not show it. */
export function displayableSize(size: ImageSize): ImageSize {
  return scaled(size, 1);
}

/** The size at which a photo is kept: small, but with its text still readable. */
export function storedSize(size: ImageSize): ImageSize {
  const { width, height } = size;
  return scaled(
    size,
    Math.max(LONG_SIDE / Math.max(width, height), SHORT_SIDE / Math.min(width, height)),
  );
}

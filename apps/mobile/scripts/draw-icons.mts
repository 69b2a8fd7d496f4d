/** Draws the app icon, and the bare mark for the splash screen, Android's icon and notifications. */
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const SIDE = 1024;

/** A house with an arrow cut out of it, kept inside Android's safe zone. */
const MARK = `<path fill="#fff" fill-rule="evenodd" d="
  M488 284a38 38 0 0 1 48 0l182 150a38 38 0 0 1 14 30v222a38 38 0 0 1-38 38H330a38 38 0 0 1-38-38V464a38 38 0 0 1 14-30z
  M400 530v60h116v62l116-92-116-92v62z"/>`;

async function draw(name: string, shapes: string): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}">${shapes}</svg>`;
  const file = fileURLToPath(new URL(`../assets/images/${name}.png`, import.meta.url));
  await sharp(Buffer.from(svg)).png({ palette: true }).toFile(file);
}

await draw('mark', MARK);
await draw(
  'icon',
  `<rect width="100%" height="100%" fill="#064B5C"/>
   <g transform="translate(-205 -205) scale(1.4)">${MARK}</g>`,
);

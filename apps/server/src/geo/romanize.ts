import { romanize } from 'es-hangul';

/** es-hangul inserts an ㄴ before these syllables, as in 담요. Place names have none: Damyang. */
const BEFORE_Y_SOUND = /(?=[야-얗여-옣요-욯유-윻])/;
/** A final consonant that is carried over to the next vowel: Deogyang, Miryang. */
const CARRIED_OVER: Record<string, string> = { k: 'g', l: 'r' };

/** 강남구 → Gangnam-gu. Revised Romanization carries no sound change across the hyphen. */
export function romanizeUnit(unit: string): string {
  const stem = unit
    .slice(0, -1)
    .split(BEFORE_Y_SOUND)
    .map((part) => romanize(part))
    .reduce((head, tail) => head.replace(/.$/, (final) => CARRIED_OVER[final] ?? final) + tail);
  return `${stem.charAt(0).toUpperCase()}${stem.slice(1)}-${romanize(unit.slice(-1))}`;
}

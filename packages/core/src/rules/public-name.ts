import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** A reviewer's name as strangers see it: `김**`, whatever its length. */
export function publicName(displayName: string): string {
  const [initial = ''] = splitGraphemes(displayName);
  return `${initial}**`;
}

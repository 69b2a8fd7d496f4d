import type { ReactElement } from 'react';

import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

type Props = { error?: string; hint?: string; id?: string };

/** The line under an input: its error if it has one, or else its hint. */
export function FieldMessage({ error, hint, id }: Props): ReactElement | null {
  useAnnouncement(error);
  if (error) {
    return (
      <Text id={id} role="alert" variant="small" ink="danger">
        {error}
      </Text>
    );
  }
  return hint ? (
    <Text id={id} variant="small" ink="secondary">
      {hint}
    </Text>
  ) : null;
}

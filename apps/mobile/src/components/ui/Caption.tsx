import type { ReactElement } from 'react';

import type { Ink, TypeStyle } from '@/design-system';

import { Column } from './Stacks';
import { Text } from './Text';

type Props = { title: string; detail?: string; variant?: TypeStyle; ink?: Ink };

/** A title over an optional quieter line, filling the middle of a row. */
export function Caption({ title, detail, variant, ink }: Props): ReactElement {
  return (
    <Column grow gap="none">
      <Text variant={variant} ink={ink}>
        {title}
      </Text>
      {detail ? (
        <Text variant="small" ink="secondary">
          {detail}
        </Text>
      ) : null}
    </Column>
  );
}

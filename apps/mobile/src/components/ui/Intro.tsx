import type { ReactElement } from 'react';

import { Column } from './Stacks';
import { Text } from './Text';

/** The large question or statement that opens a step. */
export function Intro({ title, detail }: { title: string; detail?: string }): ReactElement {
  return (
    <Column gap="sm">
      <Text role="heading" aria-level={2} variant="headline">
        {title}
      </Text>
      {detail ? <Text ink="secondary">{detail}</Text> : null}
    </Column>
  );
}

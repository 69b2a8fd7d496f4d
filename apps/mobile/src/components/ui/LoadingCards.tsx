import type { ReactElement } from 'react';

import { sizes } from '@/design-system';

import { Card } from './Card';
import { Placeholder, PlaceholderBlock } from './Placeholder';
import { Column, Row } from './Stacks';

/** The outline of a few cards, shown until the first data arrives. */
export function LoadingCards({ count = 3 }: { count?: number }): ReactElement {
  return (
    <Placeholder>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <PlaceholderBlock width={sizes.target} height={sizes.target} />
            <Column grow gap="sm">
              <PlaceholderBlock width="55%" />
              <PlaceholderBlock />
            </Column>
          </Row>
        </Card>
      ))}
    </Placeholder>
  );
}

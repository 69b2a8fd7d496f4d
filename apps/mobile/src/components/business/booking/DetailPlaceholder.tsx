import type { ReactElement } from 'react';

import { Card, Placeholder, PlaceholderBlock, Row } from '@/components/ui';
import { sizes, space } from '@/design-system';

const STATUS_HEIGHT = sizes.control + space.xl;

/** The outline of a request's quotes, under that of its status card where that is missing too. */
export function DetailPlaceholder({ withStatus }: { withStatus?: boolean }): ReactElement {
  return (
    <Placeholder>
      {withStatus && <PlaceholderBlock height={STATUS_HEIGHT} />}
      <PlaceholderBlock width="30%" height={space.xl} />
      {[0, 1].map((card) => (
        <Card key={card}>
          <Row justify="space-between">
            <PlaceholderBlock width="40%" />
            <PlaceholderBlock width="28%" height={space.xl} />
          </Row>
          <PlaceholderBlock width="55%" />
          <PlaceholderBlock width="75%" />
        </Card>
      ))}
    </Placeholder>
  );
}

import type { ReactElement, ReactNode } from 'react';

import type { Space } from '@/design-system';

import { Column, Row } from './Stacks';
import { Text } from './Text';

type Props = {
  title: string;
  detail?: string;
  action?: ReactNode;
  gap?: Space;
  children?: ReactNode;
};

/** One part of a screen, under its heading. */
export function TitledGroup({ title, detail, action, gap, children }: Props): ReactElement {
  return (
    <Column>
      <Row>
        <Column grow gap="xs">
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          {detail ? (
            <Text variant="small" ink="secondary">
              {detail}
            </Text>
          ) : null}
        </Column>
        {action}
      </Row>
      {children ? <Column gap={gap}>{children}</Column> : null}
    </Column>
  );
}

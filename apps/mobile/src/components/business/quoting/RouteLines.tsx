import type { MoveRequest } from '@moving-quotes/core';
import type { ReactElement } from 'react';

import { Caption, Column, Icon, Row } from '@/components/ui';
import { useFormat } from '@/i18n/useFormat';

import { streetOf } from '../request/streetOf';

const ICONS = { origin: 'ellipse-outline', destination: 'location' } as const;

/** Both ends with what sets their price: the floor, the lift and the parking. */
export function RouteLines({ request }: { request: MoveRequest }): ReactElement {
  const format = useFormat();
  return (
    <Column gap="sm">
      {(['origin', 'destination'] as const).map((end) => (
        <Row key={end} gap="md">
          <Icon name={ICONS[end]} ink="brand" />
          <Caption
            variant="bodyStrong"
            title={streetOf(request[end]) || format.region(request[end])}
            detail={format.access(request[end])}
          />
        </Row>
      ))}
    </Column>
  );
}

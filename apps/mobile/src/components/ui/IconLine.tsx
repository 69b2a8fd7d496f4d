import type { ReactElement, ReactNode } from 'react';

import type { Ink } from '@/design-system';

import type { IconName } from './Icon';
import { LineIcon } from './LineIcon';
import { Row } from './Stacks';
import { Text } from './Text';

type Props = { icon: IconName; ink?: Ink; strong?: boolean; text?: string; children?: ReactNode };

/** A short fact beside a small icon. */
export function IconLine({ icon, ink = 'secondary', strong, text, children }: Props): ReactElement {
  return (
    <Row align="flex-start">
      <LineIcon name={icon} size="small" ink={ink} />
      {children ?? (
        <Text grow variant={strong ? 'smallStrong' : 'small'} ink={ink}>
          {text}
        </Text>
      )}
    </Row>
  );
}

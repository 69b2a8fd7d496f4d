import type { ReactElement, ReactNode } from 'react';

import type { Tone } from '@/design-system';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Stacks';
import { Text } from './Text';

type Props = {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** What to do next, usually a button. */
  children?: ReactNode;
};

export function EmptyView({
  icon,
  title,
  message,
  tone = 'neutral',
  children,
}: Props): ReactElement {
  return (
    <Column align="center" gap="lg" padding="xxl">
      <IconTile large icon={icon} tone={tone} />
      <Column gap="xs" role={tone === 'danger' ? 'alert' : undefined}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text variant="small" ink="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {children}
    </Column>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { corners, space, tones, usePalette, type Tone } from '@/design-system';

import type { IconName } from './Icon';
import { LineIcon } from './LineIcon';
import { Column, Row } from './Stacks';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export const toneIcons: Record<Tone, IconName> = {
  neutral: 'information-circle',
  brand: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

type Props = {
  tone?: Tone;
  title?: string;
  message?: string;
  icon?: IconName;
  children?: ReactNode;
};

export function Notice({ tone = 'neutral', title, message, icon, children }: Props): ReactElement {
  const palette = usePalette();
  const { ink, fill } = tones[tone];
  useAnnouncement(tone === 'danger' && [title, message].filter(Boolean).join(' '));
  return (
    <Column
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: palette[fill] }]}
    >
      <Row align="flex-start">
        <LineIcon name={icon ?? toneIcons[tone]} ink={ink} />
        <Column grow gap="xs">
          {title ? (
            <Text variant="smallStrong" ink={ink}>
              {title}
            </Text>
          ) : null}
          {message ? <Text variant="small">{message}</Text> : null}
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ notice: { padding: space.md, borderRadius: corners.control } });

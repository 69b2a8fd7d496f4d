import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { corners, space, tones, usePalette, type Tone } from '@/design-system';

import { Icon, type IconName } from './Icon';
import { Row } from './Stacks';
import { Text } from './Text';

type Props = { label: string; tone?: Tone; icon?: IconName };

export function StatusChip({ label, tone = 'neutral', icon }: Props): ReactElement {
  const palette = usePalette();
  const { ink, fill } = tones[tone];
  return (
    <Row gap="xs" style={[styles.chip, { backgroundColor: palette[fill] }]}>
      {icon && <Icon name={icon} size="small" ink={ink} />}
      <Text variant="tinyStrong" ink={ink}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: corners.small,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, tones, usePalette, type Tone } from '@/design-system';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stacks';
import { Text } from './Text';

export type TimelineEntry = {
  title: string;
  when?: string;
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  /** Still to come, so drawn hollow. */
  upcoming?: boolean;
};

export function Timeline({ entries }: { entries: readonly TimelineEntry[] }): ReactElement {
  const palette = usePalette();
  return (
    <View role="list">
      {entries.map(({ title, when, detail, tone = 'brand', icon, upcoming }, index) => {
        const continues = index < entries.length - 1;
        return (
          <Row key={index} role="listitem" gap="md" align="stretch">
            <Column gap="none" align="center">
              <Icon
                name={icon ?? (upcoming ? 'ellipse-outline' : 'checkmark-circle')}
                size="large"
                ink={upcoming ? 'secondary' : tones[tone].ink}
              />
              {continues && <View style={[styles.thread, { backgroundColor: palette.line }]} />}
            </Column>
            <Column grow gap="none" style={continues && styles.spaced}>
              <Text variant="bodyStrong" ink={upcoming ? 'secondary' : 'text'}>
                {title}
              </Text>
              {when ? (
                <Text variant="small" ink="secondary">
                  {when}
                </Text>
              ) : null}
              {detail ? <Text variant="small">{detail}</Text> : null}
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1, width: 2 },
  spaced: { paddingBottom: space.lg },
});

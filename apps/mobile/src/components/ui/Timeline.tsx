import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, tones, usePalette, type Tone } from '@/design-system';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stacks';
import { Tappable } from './Tappable';
import { Text } from './Text';

export type TimelineEntry = {
  title: string;
  when?: string;
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  /** Still to come, so drawn hollow. */
  upcoming?: boolean;
  /** Under way now. */
  current?: boolean;
  /** Opens what the entry is about. */
  onPress?: () => void;
};

function markOf({ icon, current, upcoming }: TimelineEntry): IconName {
  if (current) return icon ?? 'radio-button-on';
  return icon ?? (upcoming ? 'ellipse-outline' : 'checkmark-circle');
}

function EntryText({ title, when, detail, upcoming }: TimelineEntry): ReactElement {
  return (
    <Column grow gap="none">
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
  );
}

export function Timeline({ entries }: { entries: readonly TimelineEntry[] }): ReactElement {
  const palette = usePalette();
  return (
    <View role="list">
      {entries.map((entry, index) => {
        const { tone = 'brand', upcoming, onPress } = entry;
        const continues = index < entries.length - 1;
        const body = [styles.body, continues && styles.spaced];
        return (
          <Row key={index} role="listitem" gap="md" align="stretch">
            <Column gap="none" align="center">
              <Icon
                name={markOf(entry)}
                size="large"
                ink={upcoming ? 'secondary' : tones[tone].ink}
              />
              {continues && <View style={[styles.thread, { backgroundColor: palette.line }]} />}
            </Column>
            {onPress ? (
              <Tappable onPress={() => onPress()} style={body}>
                <EntryText {...entry} />
                <Icon name="chevron-forward" ink="secondary" />
              </Tappable>
            ) : (
              <View style={body}>
                <EntryText {...entry} />
              </View>
            )}
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1, width: 2 },
  body: { flex: 1, flexDirection: 'row', alignItems: 'flex-start' },
  spaced: { paddingBottom: space.lg },
});

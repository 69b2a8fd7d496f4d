import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/design-system';

import { Caption } from './Caption';
import { Icon } from './Icon';
import { Row } from './Stacks';
import { Tappable } from './Tappable';

type Props = {
  title: string;
  /** Sums up what is chosen inside. */
  detail?: string;
  /** Chips, which wrap. */
  children: ReactNode;
};

/** A row that opens to show its choices. */
export function Collapsible({ title, detail, children }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <View>
      <Tappable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.row}>
        <Caption
          title={title}
          detail={detail}
          variant={detail ? 'bodyStrong' : 'body'}
          ink={detail ? 'brand' : 'text'}
        />
        <Icon name={open ? 'chevron-up' : 'chevron-down'} ink="secondary" />
      </Tappable>
      {open && (
        <Row wrap role="group" aria-label={title} style={styles.choices}>
          {children}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  choices: { paddingBottom: space.md },
});

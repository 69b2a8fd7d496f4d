import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';

import { space } from '@/design-system';

import { Caption } from './Caption';
import { Row } from './Stacks';
import { Tappable } from './Tappable';

type Props = {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

/** The caption takes taps too, but keyboards and screen readers meet only the switch. */
export function ToggleRow({ label, detail, value, onChange, disabled }: Props): ReactElement {
  return (
    <Row gap="md">
      <Tappable
        aria-hidden
        role="none"
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.caption}
      >
        <Caption title={label} detail={detail} />
      </Tappable>
      <Switch
        aria-label={detail ? `${label}, ${detail}` : label}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  caption: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: space.sm },
});

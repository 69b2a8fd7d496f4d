import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/design-system';

import { Caption } from './Caption';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

type Props = {
  label: string;
  detail?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
};

export function CheckRow({ label, detail, checked, onChange, disabled }: Props): ReactElement {
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <Icon
        name={checked ? 'checkbox' : 'square-outline'}
        size="large"
        ink={checked ? 'brand' : 'secondary'}
      />
      <Caption title={label} detail={detail} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
});

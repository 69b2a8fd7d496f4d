import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Ink } from '@/design-system';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

type Props = { icon: IconName; label: string; onPress: () => void; ink?: Ink; disabled?: boolean };

export function IconButton({ icon, label, onPress, ink, disabled }: Props): ReactElement {
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} size="large" ink={ink} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });

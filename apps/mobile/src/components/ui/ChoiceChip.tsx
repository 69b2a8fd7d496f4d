import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { corners, space, usePalette } from '@/design-system';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Props = {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** `radio` where only one chip of the group can be on. */
  role?: 'checkbox' | 'radio';
  icon?: IconName;
  disabled?: boolean;
};

export function ChoiceChip({
  label,
  selected,
  onPress,
  role = 'checkbox',
  icon,
  disabled,
}: Props): ReactElement {
  const palette = usePalette();
  const ink = selected ? 'onBrand' : 'text';
  return (
    <Tappable
      role={role}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.chip, { backgroundColor: selected ? palette.brand : palette.muted }]}
    >
      {icon && <Icon name={icon} size="small" ink={ink} />}
      <Text variant="smallStrong" ink={ink}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: corners.round,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { corners, space, usePalette } from '@/design-system';

import { Caption } from './Caption';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Tappable } from './Tappable';

type Props = {
  label: string;
  detail?: string;
  icon?: IconName;
  selected: boolean;
  onSelect: () => void;
  disabled?: boolean;
};

/** One option of a radio group. */
export function ChoiceCard({
  label,
  detail,
  icon,
  selected,
  onSelect,
  disabled,
}: Props): ReactElement {
  const palette = usePalette();
  const colors = selected
    ? { borderColor: palette.brand, backgroundColor: palette.brandTint }
    : { borderColor: palette.line, backgroundColor: palette.surface };
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onSelect()}
      style={[styles.card, colors]}
    >
      {icon && <IconTile icon={icon} tone="brand" solid={selected} />}
      <Caption title={label} detail={detail} variant="bodyStrong" />
      <Icon
        name={selected ? 'checkmark-circle' : 'ellipse-outline'}
        size="large"
        ink={selected ? 'brand' : 'secondary'}
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderWidth: 1.5,
    borderRadius: corners.card,
  },
});

import { useImperativeHandle, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useOnline } from '@/contexts/online';
import {
  corners,
  opacity,
  sizes,
  space,
  usePalette,
  type Ink,
  type Palette,
} from '@/design-system';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Row } from './Stacks';
import { useTapGuard } from './TapGuard';
import { Text } from './Text';
import type { WriteStatus } from './writeStatus';

type Variant = 'primary' | 'secondary' | 'plain' | 'danger' | 'plainDanger';

const STYLES: Record<Variant, { ink: Ink; fill?: keyof Palette }> = {
  primary: { ink: 'onBrand', fill: 'brand' },
  secondary: { ink: 'brand', fill: 'brandTint' },
  plain: { ink: 'brand' },
  danger: { ink: 'onBrand', fill: 'danger' },
  plainDanger: { ink: 'danger' },
};

type Props = {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  /** Smaller, for use inside rows and cards. */
  compact?: boolean;
  /** Shares the width of its row. */
  grow?: boolean;
  /** The write that this button sends. It spins meanwhile, and a failure's Retry presses it again. */
  write?: WriteStatus;
  busy?: boolean;
  disabled?: boolean;
  /** Disables the button while offline. A `write` implies it. */
  needsNetwork?: boolean;
  /** A fuller name for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  grow,
  write,
  busy = write?.busy ?? false,
  disabled = false,
  needsNetwork = Boolean(write),
  accessibilityLabel,
}: Props): ReactElement {
  const palette = usePalette();
  const online = useOnline();
  const unavailable = disabled || (needsNetwork && !online);
  const isGuarded = useTapGuard(accessibilityLabel ?? label);
  useImperativeHandle(write?.attach, () => ({ retry: unavailable ? undefined : onPress }));
  const { ink, fill } = STYLES[variant];
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={busy}
      disabled={unavailable || busy || isGuarded}
      onPress={() => onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        grow && styles.grow,
        unavailable && styles.unavailable,
        fill && { backgroundColor: palette[fill] },
      ]}
    >
      <Row justify="center">
        {busy ? <Spinner ink={ink} /> : icon && <Icon name={icon} ink={ink} />}
        <Text variant={compact ? 'smallStrong' : 'bodyStrong'} ink={ink} align="center">
          {label}
        </Text>
      </Row>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corners.control,
  },
  compact: { minHeight: sizes.target, paddingHorizontal: space.md },
  grow: { flex: 1 },
  unavailable: { opacity: opacity.disabled },
});

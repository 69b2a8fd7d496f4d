import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, space, type Ink, type Tone } from '@/design-system';

import { Caption } from './Caption';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Tappable } from './Tappable';

type Props = {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  ink?: Ink;
  trailing?: ReactNode;
  /** Makes the row one button, with a chevron. */
  onPress?: () => void;
};

export function ItemRow({
  title,
  detail,
  icon,
  tone,
  ink,
  trailing,
  onPress,
}: Props): ReactElement {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <Caption title={title} detail={detail} variant="bodyStrong" ink={ink} />
      {trailing}
    </>
  );
  return onPress ? (
    <Tappable onPress={() => onPress()} style={styles.row}>
      {content}
      <Icon name="chevron-forward" ink="secondary" />
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
  },
});

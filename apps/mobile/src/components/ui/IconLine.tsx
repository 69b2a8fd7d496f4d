import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Ink } from '@/design-system';

import { Icon, type IconName } from './Icon';
import { Row } from './Stacks';
import { Text } from './Text';

type Props = { icon: IconName; ink?: Ink; strong?: boolean; text?: string; children?: ReactNode };

/** A short fact beside a small icon, which stays level with the first line. */
export function IconLine({ icon, ink = 'secondary', strong, text, children }: Props): ReactElement {
  return (
    <Row align="flex-start">
      <View style={styles.icon}>
        <Icon name={icon} size="small" ink={ink} />
      </View>
      {children ?? (
        <Text grow variant={strong ? 'smallStrong' : 'small'} ink={ink}>
          {text}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ icon: { paddingTop: 2 } });

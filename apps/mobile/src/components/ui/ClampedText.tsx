import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Tappable } from './Tappable';
import { Text } from './Text';

/** About what one line holds in Korean, in the narrowest place where this is used. */
const LINE_LENGTH = 14;

/** Shows a long text's first lines, and the whole of it after a tap. */
export function ClampedText({ text, lines }: { text: string; lines: number }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const mayOverflow = text.length > lines * LINE_LENGTH || text.includes('\n');
  const shown = (
    <Text
      variant="small"
      ink="secondary"
      numberOfLines={mayOverflow && !isOpen ? lines : undefined}
    >
      {text}
    </Text>
  );
  if (!mayOverflow) return shown;
  return (
    <Tappable
      aria-expanded={isOpen}
      accessibilityHint={t('common.showMore')}
      onPress={() => setOpen(!isOpen)}
      style={styles.text}
    >
      {shown}
    </Tappable>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1, maxWidth: '100%' } });

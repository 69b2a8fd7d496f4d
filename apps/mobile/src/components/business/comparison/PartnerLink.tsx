import type { PartnerSummary } from '@moving-quotes/core';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '@/components/ui';

type Props = { partner: PartnerSummary; children: ReactNode };

/** Opens the partner's profile, unless the account was deleted and has none. */
export function PartnerLink({ partner, children }: Props): ReactElement {
  if (partner.former) return <View style={styles.link}>{children}</View>;
  return (
    <Tappable onPress={() => router.push(`/customer/partners/${partner.id}`)} style={styles.link}>
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'stretch', justifyContent: 'center' },
});

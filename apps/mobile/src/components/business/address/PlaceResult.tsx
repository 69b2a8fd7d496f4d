import type { Place } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Caption, IconTile, Tappable } from '@/components/ui';
import { space } from '@/design-system';
import { useFormat } from '@/i18n/useFormat';

/** Only a confirmed address gets the pin and the brand's colour. */
const LOOKS = {
  address: { icon: 'location', tone: 'brand' },
  typed: { icon: 'create-outline', tone: 'neutral' },
  area: { icon: 'search', tone: 'neutral' },
} as const;

type Props = { place: Place; disabled: boolean; onPress: () => void };

export function PlaceResult({ place, disabled, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind = 'typed', label, neighbourhood, postcode } = place;
  // A label is Korean, so readers of English get the district in theirs.
  const district = format.language === 'en' && format.region(place);
  const details = {
    address: [district || neighbourhood, postcode],
    typed: [t('address.useAsTyped'), district],
    area: [district, t('address.addStreet')],
  }[kind];

  return (
    <Tappable testID="place" disabled={disabled} onPress={() => onPress()} style={styles.row}>
      <IconTile {...LOOKS[kind]} />
      <Caption
        variant={kind === 'address' ? 'bodyStrong' : 'body'}
        title={label}
        detail={details.filter(Boolean).join(' · ')}
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
});

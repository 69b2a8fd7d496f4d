import type { Place, Point } from '@moving-quotes/core';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import { Column, FieldMessage } from '@/components/ui';
import { hasGoogleMapsKey } from '@/config/settings';
import { corners, SchemeContext, usePalette } from '@/design-system';
import { isPinned } from '@/hooks/address/stopChanges';

const SPAN_DEGREES = { district: 0.06, block: 0.004 };

type Props = { place: Place; onPin: (point: Point) => void };

/** The phone's own map, on which a tap places the pin. */
export function StreetMap({ place, onPin }: Props): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const scheme = use(SchemeContext);
  const wouldCrash = Platform.OS === 'android' && !hasGoogleMapsKey;
  if (wouldCrash) return null;

  const pinned = isPinned(place);
  const coordinate = { latitude: place.lat, longitude: place.lon };
  const span = pinned ? SPAN_DEGREES.block : SPAN_DEGREES.district;
  return (
    <Column gap="sm">
      <View style={[styles.frame, { borderColor: palette.line }]}>
        <MapView
          // A new address may lie anywhere, but a pin that was only nudged keeps the customer's view.
          key={place.label}
          aria-label={t('address.streetMap')}
          style={StyleSheet.absoluteFill}
          userInterfaceStyle={scheme}
          initialRegion={{ ...coordinate, latitudeDelta: span, longitudeDelta: span }}
          toolbarEnabled={false}
          onPress={({ nativeEvent: { coordinate: tapped } }) =>
            onPin({ lat: tapped.latitude, lon: tapped.longitude })
          }
        >
          {pinned && <Marker coordinate={coordinate} pinColor={palette.brand} />}
        </MapView>
      </View>
      <FieldMessage hint={t(pinned ? 'address.movePin' : 'address.placePin')} />
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 2, overflow: 'hidden', borderWidth: 1, borderRadius: corners.card },
});

import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import { hasGoogleMapsKey } from '@/config/settings';
import { SchemeContext, usePalette } from '@/design-system';

import { OutlineMap, type PinMapProps } from './OutlineMap';

/** About one city district. */
const SPAN_DEGREES = 0.06;

function StreetMap({ pin, onMove }: PinMapProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const coordinate = { latitude: pin.lat, longitude: pin.lon };
  return (
    <MapView
      // A new address may lie anywhere, but a pin that was only nudged keeps the customer's view.
      key={pin.label}
      aria-label={t('wizard.map', { address: pin.label })}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={use(SchemeContext)}
      initialRegion={{ ...coordinate, latitudeDelta: SPAN_DEGREES, longitudeDelta: SPAN_DEGREES }}
      toolbarEnabled={false}
      onPress={({ nativeEvent: { coordinate: tapped } }) =>
        onMove({ lat: tapped.latitude, lon: tapped.longitude })
      }
    >
      <Marker coordinate={coordinate} pinColor={palette.brand} />
    </MapView>
  );
}

export function PinMap(props: PinMapProps): ReactElement {
  const wouldCrash = Platform.OS === 'android' && !hasGoogleMapsKey;
  return wouldCrash ? <OutlineMap {...props} /> : <StreetMap {...props} />;
}

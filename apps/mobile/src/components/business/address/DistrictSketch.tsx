import type { Outline, Place } from '@moving-quotes/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Icon } from '@/components/ui';
import { corners, usePalette } from '@/design-system';
import { isPinned } from '@/hooks/address/stopChanges';
import { useFormat } from '@/i18n/useFormat';

import { fitDistrict } from './projection';

const SIDE = 72;

type Props = {
  place: Place;
  /** The place's district, then its neighbours. Without them an icon stands in. */
  outlines?: Outline[];
};

/** A small picture of the district, with a dot where the place within it is known. */
export function DistrictSketch({ place, outlines }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const drawing = useMemo(() => {
    const [district, ...neighbours] = outlines ?? [];
    if (!district) return undefined;
    const { toPath, toPixel } = fitDistrict(district, SIDE);
    return { toPixel, district: toPath(district), neighbours: neighbours.map(toPath).join('') };
  }, [outlines]);
  const pinned = isPinned(place);
  const dot = pinned ? drawing?.toPixel(place) : undefined;

  return (
    <View
      accessible
      role="img"
      aria-label={t(pinned ? 'address.sketchWithPin' : 'address.sketch', {
        district: format.region(place),
      })}
      style={[styles.tile, { backgroundColor: palette.muted }]}
    >
      {drawing ? (
        <Svg width={SIDE} height={SIDE}>
          <Path d={drawing.neighbours} fill="none" stroke={palette.line} strokeWidth={0.75} />
          <Path
            d={drawing.district}
            fillRule="evenodd"
            fill={palette.brand}
            fillOpacity={0.18}
            stroke={palette.brand}
            strokeLinejoin="round"
          />
          {dot && (
            <Circle
              cx={dot.x}
              cy={dot.y}
              r={5}
              fill={palette.brand}
              stroke={palette.surface}
              strokeWidth={2}
            />
          )}
        </Svg>
      ) : (
        <Icon name="location" size="large" ink="brand" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIDE,
    height: SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: corners.control,
  },
});

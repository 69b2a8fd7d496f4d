import type { Outline, Place, Point } from '@moving-quotes/core';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';

import { Spinner, Text } from '@/components/ui';
import { typeScale, usePalette } from '@/design-system';
import { useFormat } from '@/i18n/useFormat';

import { fitDistrict, type Frame, type Projection } from './projection';

/** A drop with a hole, whose tip is at 0,0. */
const PIN = 'M0 0C-4-7-11-13-11-21a11 11 0 0 1 22 0C11-13 4-7 0 0ZM0-25a4 4 0 1 0 .01 0Z';
/** A name nearer to the edge than this would be cut off. */
const NAME_MARGIN = { x: 40, y: 14 };

export type PinMapProps = {
  pin: Place;
  /** The pin's district, then its neighbours. */
  outlines?: Outline[];
  onMove: (point: Point) => void;
};

type DistrictsProps = { outlines: Outline[]; projection: Projection; frame: Frame };

const Districts = memo(function Districts({
  outlines,
  projection,
  frame,
}: DistrictsProps): ReactElement {
  const palette = usePalette();
  const format = useFormat();
  const [own] = outlines;
  return (
    <G>
      {/* The pin's district is drawn last, so that no neighbour covers its edge. */}
      {[...outlines].reverse().map((outline) => (
        <Path
          key={outline.code}
          d={projection.toPath(outline)}
          fillRule="evenodd"
          fill={outline === own ? palette.brandTint : palette.surface}
          stroke={outline === own ? palette.brand : palette.outline}
          strokeWidth={outline === own ? 1.5 : 0.5}
          strokeLinejoin="round"
        />
      ))}
      {outlines.map((outline) => {
        const { x, y } = projection.toPixel(outline.center);
        const fits =
          Math.min(x, frame.width - x) > NAME_MARGIN.x &&
          Math.min(y, frame.height - y) > NAME_MARGIN.y;
        const { fontFamily, fontSize } = outline === own ? typeScale.tinyStrong : typeScale.tiny;
        return (
          fits && (
            <SvgText
              key={outline.code}
              x={x}
              y={outline === own ? y + fontSize + 2 : y}
              textAnchor="middle"
              fontFamily={fontFamily}
              fontSize={fontSize}
              fill={outline === own ? palette.brand : palette.secondary}
            >
              {format.region(outline)}
            </SvgText>
          )
        );
      })}
    </G>
  );
});

/** The map where there is no street map: district outlines, on which a tap moves the pin. */
export function OutlineMap({ pin, outlines, onMove }: PinMapProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [frame, setFrame] = useState<Frame>();
  const district = outlines?.[0];
  const projection = useMemo(
    () => district && frame && fitDistrict(district, frame),
    [district, frame],
  );

  if (!outlines) return <Spinner />;
  if (!district) {
    return (
      <Text variant="small" ink="secondary" align="center">
        {t('wizard.mapUnavailable')}
      </Text>
    );
  }

  const tip = projection?.toPixel(pin);
  return (
    <View
      accessible
      role="img"
      aria-label={t('wizard.map', { address: pin.label })}
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) =>
        setFrame({ width: layout.width, height: layout.height })
      }
      // In a browser, a press event does not say where it fell; the responder's does.
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent: { locationX: x, locationY: y } }) =>
        projection && onMove(projection.toPoint({ x, y }))
      }
    >
      {frame && projection && tip && (
        <Svg {...frame} style={styles.drawing}>
          <Districts outlines={outlines} projection={projection} frame={frame} />
          <Path
            d={PIN}
            transform={`translate(${tip.x} ${tip.y})`}
            fillRule="evenodd"
            fill={palette.brand}
            stroke={palette.surface}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ drawing: { pointerEvents: 'none' } });

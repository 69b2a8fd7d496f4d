import type { CatalogId } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { sizes, usePalette } from '@/design-system';

/** One stroked path each, on a 24-unit square. */
const DRAWINGS: Record<CatalogId, string> = {
  bed: 'M4 12V5h16v7M2 20v-8h20v8M2 17h20M7 12V9h4v3M13 12V9h4v3',
  mattress: 'M2 14l4-7h12l4 7v4H2zM2 14h20M8 10.5h.5M12 10.5h.5M16 10.5h.5',
  desk: 'M2 7h20M4 7v12M20 7v12M13 7v10h7M13 12h7M16 9.5h1M16 14.5h1',
  chair: 'M7 13V3h10v10M7 7h10M5 13h14v3H5zM7 16v5M17 16v5',
  wardrobe: 'M4 2h16v18H4zM12 2v18M9.5 10v3M14.5 10v3M6 20v2M18 20v2',
  drawers: 'M4 4h16v15H4zM4 9h16M4 14h16M11 6.5h2M11 11.5h2M11 16.5h2M6 19v2M18 19v2',
  bookcase: 'M4 2h16v20H4zM4 9h16M4 15.5h16M7 5v4M10 5v4M17 12v3.5M12.5 15.5l1.5-3.5M7 18.5V22',
  sofa: 'M4 10V6h16v4M2 10h4v4h12v-4h4v8H2zM12 6v8M5 18v2M19 18v2',
  dining_table: 'M6 10h12M12 10v9M9 19h6M2 6v13M2 14h4v5M22 6v13M22 14h-4v5',
  dressing_table: 'M12 2a4 5 0 1 0 .01 0M12 12v2M3 14h18v4H3zM5 18v4M19 18v4M11 16h2',
  tv_stand: 'M2 9h20v8H2zM8 9v8M16 9v8M8 13h8M5 13h.5M18.5 13h.5M4 17v2M20 17v2',
  clothes_rack: 'M3 21V4h18v17M1.5 21h3M19.5 21h3M12 4v4l-5.5 5h11L12 8',
  fridge: 'M6 2h12v20H6zM6 10h12M9 5v2.5M9 13v3.5',
  kimchi_fridge: 'M3 7h18v12H3zM3 11h18M12 7v4M9 14.5h6M5 19v2M19 19v2',
  washer: 'M4 2h16v20H4zM7 5h1M14 5h3M12 9a5 5 0 1 0 .01 0M7 14c3-2 7 2 10 0',
  dryer:
    'M4 2h16v20H4zM7 5h1M14 5h3M12 9a5 5 0 1 0 .01 0M10.5 12c-1.5 2 1.5 2 0 4M13.5 12c-1.5 2 1.5 2 0 4',
  standing_aircon: 'M8 2h8v20H8zM10.5 5h3M10.5 8h3M10.5 11h3M6 22h12M19 5l2-1M19 9h2',
  wall_aircon: 'M2 5h20v8H2zM6 10h12M8 16l-1 3M12 16v3M16 16l1 3',
  tv: 'M2 5h20v12H2zM7 17l-1.5 3M17 17l1.5 3',
  computer: 'M2 6h13v9H2zM8.5 15v4M5 19h7M18 5h4v14h-4zM20 8v1',
  microwave: 'M2 5h20v14H2zM5 8h10v8H5zM18.5 8.5v.5M18.5 12v.5M18.5 15.5v.5',
  water_purifier: 'M6 2h12v20H6zM6 8h12M12 8v2.5M9.5 14h5l-.7 5h-3.6zM11 5h2',
  vacuum: 'M21 20v-3a4 4 0 0 0-8 0v3zM17 13V7a4 4 0 0 0-8-1L6 18M2.5 20.5v-2.5h7v2.5zM17 17h.01',
  fan: 'M12 2a7 7 0 1 0 .01 0M12 9c-3-5 3-5 0 0c6 0 3 5 0 0c-3 5-6 0 0 0M12 16v6M8 22h8',
  box: 'M3 9l2.5-5h13L21 9v11H3zM3 9h18M12 4v5M9.5 13h5',
  suitcase: 'M6 7h12v13H6zM9.5 7V2h5v5M10 10.5v6M14 10.5v6M8 20v2M16 20v2',
  mirror: 'M7 19V7a5 5 0 0 1 10 0v12zM10 10l3-3M11 13l3-3M8.5 19L7 22M15.5 19l1.5 3',
  plant: 'M7 15h10l-1.5 7h-7zM12 15V8M12 11C7 11 5 9 5 5c5 0 7 2 7 6M12 8c0-4 2-6 7-6 0 4-2 6-7 6',
  bicycle:
    'M5.5 12a3.8 3.8 0 1 0 .01 0M18.5 12a3.8 3.8 0 1 0 .01 0M5.5 16L9 10h7l-4 6zM12 16L8 7.5M6.5 7.5h3M18.5 16L15 6h2.5',
  piano: 'M3 4h18v16H3zM3 10h18M7.5 10v10M12 10v10M16.5 10v10M8.5 10v5M13 10v5M17.5 10v5',
  exercise_machine: 'M5 7h3v10H5zM16 7h3v10h-3zM8 12h8M5 9.5H2.5v5H5M19 9.5h2.5v5H19',
  misc: 'M12 3a9 9 0 1 0 .01 0M7.75 12h.5M11.75 12h.5M15.75 12h.5',
};

type Props = { id: CatalogId; size?: number };

/** Decoration only: the item's name always stands beside it. */
export function CatalogIcon({ id, size = sizes.icon.large }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={DRAWINGS[id]}
        fill="none"
        stroke={palette.brand}
        strokeWidth={1.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

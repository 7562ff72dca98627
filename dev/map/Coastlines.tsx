import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { mapAreaColors } from '@/constants/colors';
import { useTheme } from '@/providers/ThemeProvider';
import type { MapViewProps } from '@/services/device/map';
import { KM_PER_DEGREE, type MapRegion } from '@/utils/mapRegion';
import type { Size } from '@/utils/markerOverlap';

import miami from './coastlines/miami.json';
import split from './coastlines/split.json';
import { projectPoint } from './viewport';

const LIGHT_PALETTE = { land: '#F3EFE4', water: '#BFDDF0', shore: '#B5C3CB' };
const DARK_PALETTE = { land: '#2E3B46', water: '#123D5C', shore: '#52687A' };

// Path coordinates are scaled up, because SVG renderers lose precision on fractions of a unit.
const UNITS_PER_DEGREE = 10_000;

function buildCoastline({ bbox, features }: typeof miami) {
  const [west = 0, south = 0, east = 0, north = 0] = bbox;
  const toUnits = (degrees: number) => Math.round(degrees * UNITS_PER_DEGREE);
  const path = features
    .flatMap((feature) => feature.geometry.coordinates.flat())
    .map(
      (ring) =>
        `M${ring.map(([lng = 0, lat = 0]) => `${toUnits(lng - west)} ${toUnits(north - lat)}`).join('L')}Z`,
    )
    .join('');
  return {
    origin: { lat: north, lng: west },
    width: toUnits(east - west),
    height: toUnits(north - south),
    path,
  };
}

const COASTLINES = [miami, split].map(buildCoastline);

interface CoastlinesProps extends Pick<MapViewProps, 'area'> {
  region: MapRegion;
  size: Size;
}

/** Draws the demo coasts (GSHHG 2.3.7, © 2014 The GMT Team, LGPL-3.0-or-later), and land elsewhere. */
export function Coastlines({ region, size, area }: CoastlinesProps) {
  const palette = useTheme().isDark ? DARK_PALETTE : LIGHT_PALETTE;
  const scaleX = size.width / region.lngDelta / UNITS_PER_DEGREE;
  const scaleY = size.height / region.latDelta / UNITS_PER_DEGREE;
  const areaCenter = area && projectPoint(area, region, size);

  return (
    <Svg aria-hidden width={size.width} height={size.height} style={styles.drawing}>
      <Rect width={size.width} height={size.height} fill={palette.land} />
      {COASTLINES.map(({ origin, width, height, path }) => {
        const { x, y } = projectPoint(origin, region, size);
        return (
          <G key={origin.lng} transform={`translate(${x} ${y}) scale(${scaleX} ${scaleY})`}>
            <Rect width={width} height={height} fill={palette.water} />
            <Path
              d={path}
              fillRule="evenodd"
              fill={palette.land}
              stroke={palette.shore}
              strokeWidth={0.8 / scaleY}
              strokeLinejoin="round"
            />
          </G>
        );
      })}
      {areaCenter && (
        <Circle
          cx={areaCenter.x}
          cy={areaCenter.y}
          r={(area.radiusMeters / 1000 / KM_PER_DEGREE) * UNITS_PER_DEGREE * scaleY}
          strokeWidth={2}
          {...mapAreaColors}
        />
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', pointerEvents: 'none' },
});

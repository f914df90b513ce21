import { geoGraticule, geoPath } from 'd3-geo';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { getDegreesPerPixel } from '../../../domain/map/camera';
import { useTheme } from '../../../hooks/useTheme';
import { LINE_STYLES } from '../lineStyles';
import { OVERSCAN_PX } from './createMapGesture';

const MIN_GRID_SPACING_PX = 64;

function buildPathData(projection, geometry) {
  return geoPath(projection).digits(1)(geometry) ?? '';
}

// The strokes on the water and the land cover the seams between tiles.
function TileShapes({ projection, tile }) {
  const { colors } = useTheme();
  const [left, top] = projection([tile.bounds.west, Math.min(tile.bounds.north, 85)]);
  const [right, bottom] = projection([tile.bounds.east, Math.max(tile.bounds.south, -85)]);

  return (
    <G testID="basemap-tile" strokeLinejoin="round">
      <Rect
        x={left}
        y={top}
        width={right - left}
        height={bottom - top}
        fill={colors.mapWater}
        stroke={colors.mapWater}
        strokeWidth={1}
      />
      <Path
        d={buildPathData(projection, tile.land)}
        fill={colors.mapLand}
        stroke={colors.mapLand}
        strokeWidth={3}
      />
      <Path
        d={buildPathData(projection, tile.borders)}
        fill="none"
        stroke={colors.mapBorder}
        strokeWidth={1.2}
      />
    </G>
  );
}

// With no roads, the grid is what shows movement between towns.
const Terrain = memo(function Terrain({ projection, bounds, zoom, tiles }) {
  const { colors } = useTheme();
  const stepDegrees = MIN_GRID_SPACING_PX * getDegreesPerPixel(Math.floor(zoom));
  const buildGrid = geoGraticule()
    .extent([
      [bounds.west, bounds.south],
      [bounds.east, bounds.north],
    ])
    .step([stepDegrees, stepDegrees]);

  return (
    <G>
      {tiles.map((tile) => (
        <TileShapes key={tile.key} projection={projection} tile={tile} />
      ))}
      <Path d={buildPathData(projection, buildGrid())} fill="none" stroke={colors.mapGrid} />
    </G>
  );
});

const LineShape = memo(function LineShape({ projection, kind, positions }) {
  const { colors } = useTheme();
  const { color, width, dashPattern } = LINE_STYLES[kind];
  const coordinates = positions.map(({ lat, lng }) => [lng, lat]);

  return (
    <Path
      testID={`${kind}-line`}
      d={buildPathData(projection, { type: 'LineString', coordinates })}
      fill="none"
      stroke={colors[color]}
      strokeWidth={width}
      strokeDasharray={dashPattern}
      strokeLinecap={dashPattern ? 'butt' : 'round'}
      strokeLinejoin="round"
    />
  );
});

function MapShapes({ projection, viewport, bounds, zoom, tiles, lines }) {
  const width = viewport.width + 2 * OVERSCAN_PX;
  const height = viewport.height + 2 * OVERSCAN_PX;

  return (
    <View aria-hidden style={styles.canvas}>
      <Svg width={width} height={height} viewBox={`${-OVERSCAN_PX} ${-OVERSCAN_PX} ${width} ${height}`}>
        <Terrain projection={projection} bounds={bounds} zoom={zoom} tiles={tiles} />
        {lines.map(({ id, kind, positions }) => (
          <LineShape key={id} projection={projection} kind={kind} positions={positions} />
        ))}
      </Svg>
    </View>
  );
}

export default memo(MapShapes);

const styles = StyleSheet.create({
  canvas: { position: 'absolute', top: -OVERSCAN_PX, left: -OVERSCAN_PX, pointerEvents: 'none' },
});

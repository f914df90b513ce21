import ClusterSymbol from './ClusterSymbol';
import DotSymbol from './DotSymbol';
import SiteSymbol from './SiteSymbol';
import StopSymbol from './StopSymbol';
import VehicleSymbol from './VehicleSymbol';

/**
 * A marker is `{ id, kind, lat, lng }` plus the props of its kind's symbol, all of them primitives, so that it
 * renders again only when it has changed. A marker with a `buttonLabel` can be pressed. The symbol is centred on
 * the position, in a box of a fixed size, because Android draws it into a bitmap.
 */
export const MARKER_KINDS = {
  dot: { SymbolComponent: DotSymbol, width: 10, height: 10, zIndex: 1 },
  site: { SymbolComponent: SiteSymbol, width: 124, height: 84, zIndex: 2 },
  stop: { SymbolComponent: StopSymbol, width: 168, height: 48, zIndex: 3 },
  cluster: { SymbolComponent: ClusterSymbol, width: 56, height: 56, zIndex: 5 },
  vehicle: { SymbolComponent: VehicleSymbol, width: 104, height: 84, zIndex: 4 },
};

// On Apple Maps, react-native-maps rounds a marker's animation down to whole seconds.
export const MARKER_ANIMATION_MS = 1000;

export function getMarkerZIndex({ kind, isSelected }) {
  return MARKER_KINDS[kind].zIndex + (isSelected ? 2 : 0);
}

import type { ReactElement } from 'react';

import type { MapPoint, MapRegion } from '@/utils/mapRegion';

export interface MapMarker extends MapPoint {
  id: string;
  /** The accessible name. */
  label: string;
  /** Drawn centred on the point. */
  content: ReactElement;
  /** A marker is drawn above those with a lower value. */
  zIndex?: number;
  onPress?: () => void;
}

/** The props of a map that fills its parent. */
export interface MapViewProps {
  /** The region to show. The user can pan away, and the map moves again when its values change. */
  region: MapRegion;
  /** A change of this value moves the map back to a `region` that is unchanged. */
  regionRevision?: number;
  label: string;
  /** Called with the visible region after the first layout and after each movement. */
  onRegionChange?: (region: MapRegion) => void;
  markers?: readonly MapMarker[];
  area?: MapPoint & { radiusMeters: number };
  pin?: MapPoint | null;
  /** Lets the user move the pin by dragging it or by tapping the map. */
  onPinChange?: (point: MapPoint) => void;
  /** Disables gestures, for a map inside a scrolling screen. */
  isStatic?: boolean;
  /** Shown instead of the map when it is not configured or its tiles fail to load. */
  fallback: ReactElement;
}

import { useEffect, useEffectEvent, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Icon, IconButton, Touchable } from '@/components/ui';
import { spacing } from '@/constants/spacing';
import type { MapViewProps } from '@/services/device/map';
import type { MapRegion } from '@/utils/mapRegion';
import type { Size } from '@/utils/markerOverlap';

import { Coastlines } from './Coastlines';
import { useDrag } from './useDrag';
import { fitRegion, movePoint, projectPoint, zoomRegion, type Offset } from './viewport';

const PIN_SIZE = 44;
const MARKER_BOX_SIZE = 160;

/** The stand-in for the Mapbox map, which needs neither a network nor a native module. */
export function CoastlineMapView(props: MapViewProps) {
  const [size, setSize] = useState<Size>();
  const { lat, lng, latDelta, lngDelta } = props.region;
  return (
    <View
      role="group"
      aria-label={props.label}
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0 && layout.height > 0) setSize(layout);
      }}
    >
      {/* The key discards the user's panning when the requested region changes. */}
      {size && (
        <MeasuredMap
          key={[lat, lng, latDelta, lngDelta, props.regionRevision].join()}
          size={size}
          {...props}
        />
      )}
    </View>
  );
}

function MeasuredMap({
  size,
  region: initialRegion,
  onRegionChange,
  markers,
  area,
  pin,
  onPinChange,
  isStatic,
}: MapViewProps & { size: Size }) {
  const [settledRegion, setSettledRegion] = useState(initialRegion);
  const fittedRegion = fitRegion(settledRegion, size);

  const reportRegion = useEffectEvent(() => onRegionChange?.(fittedRegion));
  useEffect(() => {
    reportRegion();
  }, [settledRegion]);

  function panRegion({ x, y }: Offset): MapRegion {
    return { ...fittedRegion, ...movePoint(fittedRegion, { x: -x, y: -y }, fittedRegion, size) };
  }

  const mapDrag = useDrag({
    isEnabled: !isStatic,
    onDragEnd: (offset) => setSettledRegion(panRegion(offset)),
    onTap: ({ x, y }) =>
      onPinChange?.(
        movePoint(
          fittedRegion,
          { x: x - size.width / 2, y: y - size.height / 2 },
          fittedRegion,
          size,
        ),
      ),
  });
  const pinDrag = useDrag({
    isEnabled: onPinChange !== undefined,
    onDragEnd: (offset) => pin && onPinChange?.(movePoint(pin, offset, fittedRegion, size)),
  });
  const region = panRegion(mapDrag.offset);

  return (
    <>
      <View {...mapDrag.responderProps} style={[StyleSheet.absoluteFill, styles.unselectable]}>
        <Coastlines region={region} size={size} area={area} />
      </View>
      {markers?.map((marker) => (
        <Positioned
          key={marker.id}
          position={projectPoint(marker, region, size)}
          zIndex={marker.zIndex}
        >
          <Touchable aria-label={marker.label} onPress={marker.onPress}>
            {marker.content}
          </Touchable>
        </Positioned>
      ))}
      {pin && (
        <Positioned
          position={projectPoint(movePoint(pin, pinDrag.offset, region, size), region, size)}
        >
          <View {...pinDrag.responderProps} style={[styles.pin, styles.unselectable]}>
            <Icon name="map-marker" size={PIN_SIZE} />
          </View>
        </Positioned>
      )}
      {!isStatic && (
        <Column gap="sm" style={styles.zoomButtons}>
          <IconButton
            icon="plus"
            variant="overlay"
            label="Zoom in"
            onPress={() => setSettledRegion(zoomRegion(region, 2))}
          />
          <IconButton
            icon="minus"
            variant="overlay"
            label="Zoom out"
            onPress={() => setSettledRegion(zoomRegion(region, 0.5))}
          />
        </Column>
      )}
    </>
  );
}

function Positioned({
  position,
  zIndex,
  children,
}: PropsWithChildren<{ position: Offset; zIndex?: number }>) {
  return (
    <View style={[styles.markerBox, { left: position.x, top: position.y, zIndex }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  unselectable: { userSelect: 'none' },
  markerBox: {
    position: 'absolute',
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    margin: -MARKER_BOX_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  // Puts the tip of the glyph, not its centre, on the point.
  pin: { marginBottom: PIN_SIZE - spacing.sm },
  zoomButtons: { position: 'absolute', top: spacing.md, right: spacing.md, zIndex: 2 },
});

import { useEffect, useRef, useState, type ComponentType } from 'react';
import { Platform, StyleSheet, useColorScheme, View } from 'react-native';
import MapView, { Circle, Marker, UrlTile, type LatLng, type Region } from 'react-native-maps';

import { lightColors, mapAreaColors } from '@/constants/colors';
import type { MapPoint, MapRegion } from '@/utils/mapRegion';

import type { MapViewProps } from './map';
import { MapboxAttribution } from './MapboxAttribution';
import { buildTileUrlTemplate, canLoadTiles, TILE_SIZE } from './mapboxTiles';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface MapboxSettings {
  accessToken?: string;
  hasGoogleMapsKey: boolean;
}

export function createMapboxMapView({
  accessToken,
  hasGoogleMapsKey,
}: MapboxSettings): ComponentType<MapViewProps> {
  return function MapboxMapView(props) {
    const isDark = useColorScheme() === 'dark';
    // On Android, mounting the map without a Google Maps key crashes even with custom tiles.
    if (!accessToken || (Platform.OS === 'android' && !hasGoogleMapsKey)) return props.fallback;
    return <TiledMap {...props} urlTemplate={buildTileUrlTemplate(accessToken, isDark)} />;
  };
}

function TiledMap({
  urlTemplate,
  region,
  regionRevision,
  label,
  onRegionChange,
  markers,
  area,
  pin,
  onPinChange,
  isStatic,
  fallback,
}: MapViewProps & { urlTemplate: string }) {
  const mapRef = useRef<MapView>(null);
  const [hasTiles, setHasTiles] = useState(true);
  const { lat, lng, latDelta, lngDelta } = region;

  useEffect(() => {
    void canLoadTiles(urlTemplate).then(setHasTiles);
  }, [urlTemplate]);

  useEffect(() => {
    mapRef.current?.animateToRegion(toNativeRegion({ lat, lng, latDelta, lngDelta }));
  }, [lat, lng, latDelta, lngDelta, regionRevision]);

  if (!hasTiles) return fallback;

  return (
    <View style={StyleSheet.absoluteFill}>
      <MapView
        ref={mapRef}
        accessibilityLabel={label}
        initialRegion={toNativeRegion(region)}
        mapType={Platform.OS === 'android' ? 'none' : 'standard'}
        scrollEnabled={!isStatic}
        zoomEnabled={!isStatic}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onRegionChangeComplete={(nativeRegion) => onRegionChange?.(fromNativeRegion(nativeRegion))}
        onPress={({ nativeEvent }) => onPinChange?.(fromLatLng(nativeEvent.coordinate))}
        style={[StyleSheet.absoluteFill, isStatic && styles.static]}
      >
        <UrlTile
          urlTemplate={urlTemplate}
          tileSize={TILE_SIZE}
          shouldReplaceMapContent
          zIndex={-1}
        />
        {area && (
          <Circle
            center={toLatLng(area)}
            radius={area.radiusMeters}
            strokeWidth={2}
            strokeColor={mapAreaColors.stroke}
            fillColor={mapAreaColors.fill}
          />
        )}
        {markers?.map((marker) => (
          <Marker
            key={marker.id}
            coordinate={toLatLng(marker)}
            anchor={CENTER_ANCHOR}
            zIndex={marker.zIndex}
            accessibilityLabel={marker.label}
            onPress={marker.onPress}
          >
            {marker.content}
          </Marker>
        ))}
        {pin && (
          <Marker
            coordinate={toLatLng(pin)}
            pinColor={lightColors.selected}
            draggable={onPinChange !== undefined}
            onDragEnd={({ nativeEvent }) => onPinChange?.(fromLatLng(nativeEvent.coordinate))}
          />
        )}
      </MapView>
      <MapboxAttribution />
    </View>
  );
}

function toLatLng({ lat, lng }: MapPoint): LatLng {
  return { latitude: lat, longitude: lng };
}

function fromLatLng({ latitude, longitude }: LatLng): MapPoint {
  return { lat: latitude, lng: longitude };
}

function toNativeRegion(region: MapRegion): Region {
  return { ...toLatLng(region), latitudeDelta: region.latDelta, longitudeDelta: region.lngDelta };
}

function fromNativeRegion(region: Region): MapRegion {
  return { ...fromLatLng(region), latDelta: region.latitudeDelta, lngDelta: region.longitudeDelta };
}

const styles = StyleSheet.create({
  static: { pointerEvents: 'none' },
});

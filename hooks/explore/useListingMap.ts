import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { MapCluster, MapPin } from '@/services/api/generated';
import {
  useGetListingQuery,
  useGetMapMarkersQuery,
  useSearchListingsQuery,
} from '@/services/api/search';
import { createRegionAroundBounds, formatRegionBounds, type MapRegion } from '@/utils/mapRegion';
import type { Size } from '@/utils/markerOverlap';
import { buildSearchParameters, type SearchCriteria } from '@/utils/searchCriteria';

export function useListingMap(criteria: SearchCriteria, initialRegion: MapRegion) {
  const [camera, setCamera] = useState({ region: initialRegion, regionRevision: 0 });
  const [visibleRegion, setVisibleRegion] = useState(initialRegion);
  // The window's size serves until the map is laid out.
  const [size, setSize] = useState<Size>(useWindowDimensions());
  const [selectedMarkerId, setSelectedMarkerId] = useState<string>();
  const parameters = buildSearchParameters(criteria);
  const markerQuery = useGetMapMarkersQuery({
    ...parameters,
    bounds: formatRegionBounds(visibleRegion),
  });
  const { pins = [], clusters = [] } = markerQuery.data ?? {};

  // A selection lapses when panning or filtering removes its marker.
  const pin = pins.find(({ listingId }) => listingId === selectedMarkerId);
  const cluster = clusters.find(({ id }) => id === selectedMarkerId);
  const pinQuery = useGetListingQuery(pin ? { listingId: pin.listingId } : skipToken);
  const clusterQuery = useSearchListingsQuery(
    cluster ? { ...parameters, lat: cluster.lat, lng: cluster.lng, sort: 'nearest' } : skipToken,
  );
  const selectedListings = pinQuery.currentData
    ? [pinQuery.currentData]
    : (clusterQuery.currentData?.items.slice(0, cluster?.count) ?? []);

  /** Zooms in, unless the cluster's listings share one point and no zoom can split them. */
  function selectCluster(pressedCluster: MapCluster) {
    if (pressedCluster.isSinglePoint) setSelectedMarkerId(pressedCluster.id);
    else
      setCamera({
        region: createRegionAroundBounds(pressedCluster.bounds),
        regionRevision: camera.regionRevision + 1,
      });
  }

  return {
    camera,
    visibleRegion,
    setVisibleRegion,
    size,
    setSize,
    pins,
    clusters,
    selectedMarkerId,
    selectedListings,
    selectPin: (pressedPin: MapPin) => setSelectedMarkerId(pressedPin.listingId),
    selectCluster,
    retry: [markerQuery, pinQuery, clusterQuery].find((query) => query.isError)?.refetch,
  };
}

export type ListingMapState = ReturnType<typeof useListingMap>;

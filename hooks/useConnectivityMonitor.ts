import { useEffect } from 'react';

import { useDeviceServices } from '@/providers/DeviceServicesProvider';
import { baseApi } from '@/services/api/baseApi';
import { networkChanged } from '@/stores/connectivitySlice';
import { useAppDispatch } from '@/stores/hooks';
import type { AppThunk } from '@/stores/store';

import { useIsOffline } from './useIsOffline';

const PROBE_INTERVAL_MS = 3000;

/** The HTTP client records the outcome, as it does for every request. */
function probeServer(): AppThunk {
  return (_dispatch, _getState, { httpClient }) => {
    httpClient.get('/health').catch(() => undefined);
  };
}

/** Tracks connectivity, and refetches open queries on reconnection. */
export function useConnectivityMonitor(): void {
  const { network } = useDeviceServices();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();

  useEffect(
    () => network.subscribe((isConnected) => dispatch(networkChanged(isConnected))),
    [dispatch, network],
  );

  useEffect(() => {
    if (!isOffline) return;
    const probeTimer = setInterval(() => dispatch(probeServer()), PROBE_INTERVAL_MS);
    dispatch(baseApi.internalActions.onOffline());
    return () => {
      clearInterval(probeTimer);
      dispatch(baseApi.internalActions.onOnline());
    };
  }, [dispatch, isOffline]);
}

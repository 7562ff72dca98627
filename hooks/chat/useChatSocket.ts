import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useIsOffline } from '@/hooks/useIsOffline';
import { useApiUrl } from '@/providers/ApiUrlProvider';
import { useDeviceServices } from '@/providers/DeviceServicesProvider';
import { accountApi } from '@/services/api/account';
import { buildSocketUrl, ChatSocket } from '@/services/chat/ChatSocket';
import { useAppDispatch, useAppSelector } from '@/stores/hooks';
import { selectToken } from '@/stores/sessionSlice';
import { receiveSocketEvent, refreshAfterConnect } from '@/stores/socketEventActions';

function subscribeToForeground(listener: () => void) {
  let wasInBackground = false;
  return AppState.addEventListener('change', (appState) => {
    if (appState === 'active' && wasInBackground) listener();
    if (appState !== 'inactive') wasInBackground = appState === 'background';
  });
}

/** Keeps the socket connected while the app is online, and returns it while it is open. */
export function useChatSocket(): ChatSocket | null {
  const dispatch = useAppDispatch();
  const device = useDeviceServices();
  const apiUrl = useApiUrl();
  const token = useAppSelector(selectToken);
  const isOffline = useIsOffline();
  const [openSocket, setOpenSocket] = useState<ChatSocket | null>(null);

  useEffect(() => {
    if (token === null || isOffline) return;
    const socket = new ChatSocket({
      createWebSocket: () => device.createWebSocket(buildSocketUrl(apiUrl), token),
      onEvent: (event) => dispatch(receiveSocketEvent(event)),
      onOpen() {
        setOpenSocket(socket);
        dispatch(refreshAfterConnect());
      },
      onClose() {
        setOpenSocket(null);
        // A WebSocket does not say why it failed. A request finds a 401 or an unreachable server.
        dispatch(accountApi.util.prefetch('getMe', undefined, { force: true }));
      },
    });
    socket.connect();
    // The system ends the connections of a suspended app without a close event.
    const subscription = subscribeToForeground(() => {
      setOpenSocket(null);
      socket.connect();
    });
    return () => {
      subscription.remove();
      socket.close();
      setOpenSocket(null);
    };
  }, [apiUrl, device, dispatch, isOffline, token]);

  return openSocket;
}

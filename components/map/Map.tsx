import { StyleSheet, View, type ViewProps } from 'react-native';

import { Column, Icon, Text } from '@/components/ui';
import { spacing } from '@/constants/spacing';
import { commonStrings } from '@/constants/strings/common';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useDeviceServices } from '@/providers/DeviceServicesProvider';
import { createThemedStyles } from '@/providers/ThemeProvider';
import type { MapViewProps } from '@/services/device/map';

type MapProps = Omit<MapViewProps, 'fallback'> & Pick<ViewProps, 'style' | 'onLayout'>;

export function Map({ style, onLayout, ...props }: MapProps) {
  const styles = useStyles();
  const { MapView } = useDeviceServices();
  const isOffline = useIsOffline();
  const fallback = (
    <Column gap="xs" style={[StyleSheet.absoluteFill, styles.fallback]}>
      <Icon name="map-marker-off-outline" size={28} color="neutralText" />
      <Text variant="small" color="neutralText" align="center">
        {commonStrings.mapUnavailableTitle}
      </Text>
    </Column>
  );

  return (
    <View onLayout={onLayout} style={[styles.frame, style]}>
      {/* Remounting on a change of connectivity makes the map check its tiles again. */}
      <MapView key={String(isOffline)} fallback={fallback} {...props} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.neutralFill },
  fallback: { alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
}));

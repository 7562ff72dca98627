import { Linking, StyleSheet, Text, View } from 'react-native';

import { lightColors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';

const LINKS = [
  { label: '© Mapbox', url: 'https://www.mapbox.com/about/maps/' },
  { label: '© OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { label: 'Improve this map', url: 'https://apps.mapbox.com/feedback/' },
];

/** Mapbox's terms require these links on every map, and raster tiles do not include them. */
export function MapboxAttribution() {
  return (
    <View style={styles.attribution}>
      {LINKS.map(({ label, url }) => (
        <Text
          key={url}
          role="link"
          allowFontScaling={false}
          onPress={() => void Linking.openURL(url)}
          style={styles.link}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  attribution: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    opacity: 0.85,
    backgroundColor: lightColors.surface,
  },
  link: {
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    fontSize: 10,
    color: lightColors.text,
  },
});

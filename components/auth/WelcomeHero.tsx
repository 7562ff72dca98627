import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import logoImage from '@/assets/splash-icon.png';
import welcomeImage from '@/assets/welcome.jpg';
import { Text, useHeaderTopPadding } from '@/components/ui';
import { lightColors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { appStrings } from '@/constants/strings/app';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';

// Navy over the sky keeps the name legible, and thins out over the car.
const SCRIM_COLORS = [
  `${lightColors.header}F5`,
  `${lightColors.header}D9`,
  `${lightColors.header}14`,
  `${lightColors.header}1F`,
] as const;
const SCRIM_STOPS = [0, 0.26, 0.52, 1] as const;

export function WelcomeHero() {
  const paddingTop = useHeaderTopPadding() + spacing.xl;
  return (
    <View style={[styles.hero, { paddingTop }]}>
      <Image source={welcomeImage} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      <LinearGradient
        colors={SCRIM_COLORS}
        locations={SCRIM_STOPS}
        style={StyleSheet.absoluteFill}
      />
      <Image source={logoImage} accessibilityLabel="" style={styles.logo} />
      <Text
        role="heading"
        variant="display"
        color="onHeader"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {appStrings.name}
      </Text>
      <Text color="accent" align="center" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {appStrings.tagline}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { width: 60, height: 60 },
  hero: { flexGrow: 1, minHeight: 280, alignItems: 'center', paddingHorizontal: spacing.gutter },
});

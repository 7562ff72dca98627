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

const NAVY = lightColors.header;

// Opaque over the picture's top edge, dense behind the text, and clear below it.
const SCRIM_COLORS = [NAVY, NAVY, `${NAVY}D9`, `${NAVY}00`] as const;
const SCRIM_STOPS = [0, 0.36, 0.74, 1] as const;

export function WelcomeHero() {
  const paddingTop = useHeaderTopPadding() + spacing.sm;
  return (
    <View style={styles.hero}>
      <Image
        source={welcomeImage}
        accessibilityLabel=""
        style={[StyleSheet.absoluteFill, { top: paddingTop + spacing.lg }]}
      />
      <LinearGradient
        colors={SCRIM_COLORS}
        locations={SCRIM_STOPS}
        style={[styles.scrim, { paddingTop }]}
      >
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
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, minHeight: 280, backgroundColor: NAVY },
  scrim: { alignItems: 'center', paddingHorizontal: spacing.gutter, paddingBottom: 64 },
  logo: { width: 60, height: 60 },
});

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
import { useWindowSize } from '@/hooks/useWindowSize';

const NAVY = lightColors.header;

// Dense behind the text, and clear below it.
const SCRIM_COLORS = [NAVY, `${NAVY}D1`, `${NAVY}00`] as const;
const SCRIM_STOPS = [0, 0.7, 1] as const;

export function WelcomeHero() {
  const paddingTop = useHeaderTopPadding();
  // On a short screen, the logo sits beside the name so that the text stays above the boat.
  const { isShort } = useWindowSize();
  return (
    <View style={styles.hero}>
      <Image
        source={welcomeImage}
        accessibilityLabel=""
        contentPosition="bottom"
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient
        colors={SCRIM_COLORS}
        locations={SCRIM_STOPS}
        style={[styles.scrim, { paddingTop, paddingBottom: isShort ? spacing.xxl : 72 }]}
      >
        <View style={isShort ? styles.inlineBrand : styles.stackedBrand}>
          <Image
            source={logoImage}
            accessibilityLabel=""
            style={isShort ? styles.smallLogo : styles.logo}
          />
          <Text
            role="heading"
            variant="display"
            color="onHeader"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {appStrings.name}
          </Text>
        </View>
        <Text color="accent" align="center" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {appStrings.tagline}
        </Text>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, minHeight: 280, backgroundColor: NAVY },
  scrim: { alignItems: 'center', paddingHorizontal: spacing.gutter },
  stackedBrand: { alignItems: 'center', paddingTop: spacing.lg },
  inlineBrand: { flexDirection: 'row', alignItems: 'center' },
  logo: { width: 60, height: 60 },
  smallLogo: { width: 48, height: 48 },
});

import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { TextStyle } from 'react-native';

export const fontAssets = {
  Montserrat_600SemiBold,
  Montserrat_700Bold,
  ...MaterialCommunityIcons.font,
};

const fontFamilies = {
  semiBold: 'Montserrat_600SemiBold',
  bold: 'Montserrat_700Bold',
} as const;

export const textVariants = {
  display: { fontFamily: fontFamilies.bold, fontSize: 36, lineHeight: 44 },
  title: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fontFamilies.semiBold, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: fontFamilies.semiBold, fontSize: 17, lineHeight: 22 },
  amount: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 22 },
  cardTitle: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
  smallStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16 },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

export const MAX_FONT_SCALE = 2;

/** Titles grow less than body text, as in both platforms' own type scales. */
export const titleFontScaleLimits: Partial<Record<TextVariant, number>> = {
  display: 1.4,
  title: 1.6,
  heading: 1.75,
};

/** The limit for text in a grid cell or a bar, where the container cannot grow. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

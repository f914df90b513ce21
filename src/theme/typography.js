import { DMMono_500Medium } from '@expo-google-fonts/dm-mono/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { Hind_400Regular } from '@expo-google-fonts/hind/400Regular';
import { Hind_600SemiBold } from '@expo-google-fonts/hind/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';

export const FONT_FILES = {
  DMMono_500Medium,
  DMSans_700Bold,
  Hind_400Regular,
  Hind_600SemiBold,
  Inter_400Regular,
  Inter_600SemiBold,
};

export const MAX_FONT_SCALE = 1.6;

const HEADING = 'DMSans_700Bold';
const REGULAR = 'Inter_400Regular';
const SEMIBOLD = 'Inter_600SemiBold';
export const MONO = 'DMMono_500Medium';

const TEXT_STYLES = {
  display: { fontFamily: HEADING, fontSize: 38, lineHeight: 46 },
  title: { fontFamily: HEADING, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: HEADING, fontSize: 21, lineHeight: 28 },
  subheading: { fontFamily: HEADING, fontSize: 17, lineHeight: 24 },
  lead: { fontFamily: REGULAR, fontSize: 17, lineHeight: 24 },
  action: { fontFamily: SEMIBOLD, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: REGULAR, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: SEMIBOLD, fontSize: 15, lineHeight: 22 },
  small: { fontFamily: REGULAR, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: SEMIBOLD, fontSize: 13, lineHeight: 18 },
  control: { fontFamily: SEMIBOLD, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: SEMIBOLD, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: SEMIBOLD, fontSize: 11, lineHeight: 16 },
  label: {
    fontFamily: SEMIBOLD,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  mapLabel: { fontFamily: REGULAR, fontSize: 12, lineHeight: 16 },
  mapCredit: { fontFamily: REGULAR, fontSize: 10, lineHeight: 13 },
  monoSmall: { fontFamily: MONO, fontSize: 12, lineHeight: 16 },
  mono: { fontFamily: MONO, fontSize: 15, lineHeight: 22 },
  monoLarge: { fontFamily: MONO, fontSize: 20, lineHeight: 26 },
  monoDisplay: { fontFamily: MONO, fontSize: 32, lineHeight: 40 },
};

// Devanagari needs taller lines for its vowel marks, and letter spacing would break its connecting stroke.
const DEVANAGARI_LINE_HEIGHT_RATIO = 1.5;
const DEVANAGARI_FONTS = {
  [HEADING]: 'Hind_600SemiBold',
  [REGULAR]: 'Hind_400Regular',
  [SEMIBOLD]: 'Hind_600SemiBold',
  [MONO]: 'Hind_600SemiBold',
};

function toDevanagariStyle({ fontFamily, fontSize }) {
  // Hind looks smaller than Inter at the same size.
  return {
    fontFamily: DEVANAGARI_FONTS[fontFamily],
    fontSize: fontSize + 1,
    lineHeight: Math.ceil((fontSize + 1) * DEVANAGARI_LINE_HEIGHT_RATIO),
  };
}

const DEVANAGARI_TEXT_STYLES = Object.fromEntries(
  Object.entries(TEXT_STYLES).map(([variant, style]) => [variant, toDevanagariStyle(style)]),
);

export function getTextStyles(language) {
  return language === 'hi' ? DEVANAGARI_TEXT_STYLES : TEXT_STYLES;
}

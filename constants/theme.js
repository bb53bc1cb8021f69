const BRAND = {
  header: '#3A2470',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#E4DBFA',
  headerButton: 'rgba(255, 255, 255, 0.14)',
  headerButtonLine: 'rgba(255, 255, 255, 0.3)',
  accent: '#FF8A24',
  onAccent: '#1E1000',
  runningLow: '#C62828',
  onRunningLow: '#FFFFFF',
  scrim: 'rgba(10, 6, 20, 0.66)',
};

export const PALETTES = {
  dark: {
    ...BRAND,
    isDark: true,
    page: '#140F23',
    card: '#211A36',
    line: '#352B52',
    text: '#F7F2FF',
    muted: '#B9AFD6',
    link: '#FFA552',
    danger: '#FF8A8A',
    sponsor: '#8FC7FF',
    onSponsor: '#0B1F36',
    land: '#1A142E',
    water: '#0E1630',
  },
  light: {
    ...BRAND,
    isDark: false,
    page: '#FFF7EE',
    card: '#FFFFFF',
    line: '#EBDDCB',
    text: '#241A3A',
    muted: '#62587D',
    link: '#A34700',
    danger: '#B3261E',
    sponsor: '#1D5FA8',
    onSponsor: '#FFFFFF',
    land: '#F6ECDF',
    water: '#CFE0F2',
  },
};

export const BANDS = {
  strong: { word: 'Strong', color: '#FFC247', onColor: BRAND.onAccent },
  good: { word: 'Good', color: '#E0709F', onColor: BRAND.onAccent },
  quiet: { word: 'Quiet', color: '#5A52B5', onColor: '#FFFFFF' },
  none: { word: 'No data' },
};

export const FONTS = {
  display: 'Fredoka_600SemiBold',
  regular: 'Nunito_500Medium',
  bold: 'Nunito_700Bold',
};

export const TYPE = {
  tiny: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
  meta: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  metaBold: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyBold: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 21 },
  heading: { fontFamily: FONTS.display, fontSize: 17, lineHeight: 22 },
  title: { fontFamily: FONTS.display, fontSize: 23, lineHeight: 28 },
  hero: { fontFamily: FONTS.display, fontSize: 30, lineHeight: 36 },
};

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20 };
export const RADIUS = { control: 14, card: 18, sheet: 24, pill: 999 };
export const TOUCH_SIZE = 44;
export const TAB_BAR = { height: 72, margin: 16, rise: 24 };
export const UNDER_HEADER = { marginHorizontal: SPACE.gutter, marginTop: SPACE.sm };
export const UNDER_HEADER_CORNERS = {
  position: 'absolute',
  top: -RADIUS.sheet,
  right: 0,
  bottom: 0,
  left: 0,
};
export const FLOATING_SHADOW = '0 6px 18px rgba(10, 6, 20, 0.22)';

const GLOW_COLORS = [0.42, 0].map((opacity) => translucent(BRAND.accent, opacity)).join(', ');
// React Native drops the position that follows a single radius.
const GLOW = `radial-gradient(125px 125px at right 80px bottom 75px, ${GLOW_COLORS})`;

/** The porch light in every header. React Native still knows the property by its prefixed name. */
export const PORCH_GLOW = { backgroundImage: GLOW, experimental_backgroundImage: GLOW };

/** A six-digit hex color at the given opacity. */
export function translucent(color, opacity) {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}

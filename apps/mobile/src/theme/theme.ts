export const colors = {
  primary: '#14B8A6',
  primaryDark: '#0F766E',
  primarySoft: '#CCFBF1',
  page: '#F6FFFE',
  pageTop: '#E6FFFB',
  surface: '#FFFFFF',
  surfaceSoft: '#F1F5F9',
  text: '#0F172A',
  textSecondary: '#475569',
  textMuted: '#64748B',
  onDark: '#FFFFFF',
  border: '#E2E8F0',
  borderStrong: '#CBD5E1',
  warning: '#F59E0B',
  danger: '#EF4444',
  dangerDark: '#B91C1C',
  success: '#10B981',
  scrim: 'rgba(15, 23, 42, 0.45)',
} as const;

/** Both ends keep white text above a contrast of 4.5. */
export const actionGradient = ['#0B857A', '#115E59'] as const;

export const tones = {
  calm: { fill: colors.primarySoft, ink: '#115E59', dot: colors.primary },
  warning: { fill: '#FEF3C7', ink: '#92400E', dot: colors.warning },
  urgent: { fill: '#FEE2E2', ink: '#991B1B', dot: colors.danger },
  quiet: { fill: colors.surfaceSoft, ink: colors.textSecondary, dot: colors.textMuted },
} as const;
export type Tone = keyof typeof tones;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radius = { sm: 12, md: 16, lg: 20, xl: 24, pill: 999 } as const;

export const fonts = { medium: 'Pretendard-Medium', semiBold: 'Pretendard-SemiBold' } as const;

export const typography = {
  hero: { fontFamily: fonts.semiBold, fontSize: 34, lineHeight: 40, letterSpacing: -0.6 },
  title: { fontFamily: fonts.semiBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
} as const;

export const shadows = {
  card: { boxShadow: '0 1px 2px rgba(15, 23, 42, 0.05), 0 6px 20px rgba(15, 23, 42, 0.06)' },
  floating: { boxShadow: '0 8px 28px rgba(15, 23, 42, 0.16)' },
} as const;

export const layout = {
  deskWidth: 1024,
  touch: 44,
  control: 48,
  mainAction: 56,
  tabBar: 66,
  rail: 204,
  /** Beside a map, on a desk. */
  panel: 460,
  column: 760,
} as const;

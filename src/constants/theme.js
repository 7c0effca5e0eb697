/** Each name is also a Tailwind colour, as in `bg-surface` and `text-foreground-muted`. */
export const PALETTES = {
  light: {
    background: '#FCFBF9',
    'background-end': '#FAF6F0',
    surface: '#FFFFFF',
    'surface-subtle': '#F3F4F6',
    'surface-warm': '#F5EEE2',
    track: '#EEECE7',
    foreground: '#111827',
    'foreground-secondary': '#4B5563',
    'foreground-muted': '#646B78',
    primary: '#2F6F3F',
    'on-primary': '#FFFFFF',
    'primary-container': '#E7F5EC',
    outline: '#E5E7EB',
    'outline-strong': '#C9CED6',
    error: '#C62F2F',
    'error-container': '#FDECEC',
    toast: '#1A2E1A',
  },
  dark: {
    background: '#0F172A',
    'background-end': '#142A26',
    surface: '#1E293B',
    'surface-subtle': '#273549',
    'surface-warm': '#2C2940',
    track: '#0B1220',
    foreground: '#F1F5F9',
    'foreground-secondary': '#CBD5E1',
    'foreground-muted': '#94A3B8',
    primary: '#6FCF85',
    'on-primary': '#0F172A',
    'primary-container': '#1B3A2A',
    outline: '#334155',
    'outline-strong': '#55657C',
    error: '#F87171',
    'error-container': '#3B1D22',
    toast: '#2B4738',
  },
};

/** Hues of the tinted icon badges. */
export const ACCENTS = {
  green: { light: '#2F6F3F', dark: '#6FCF85' },
  coral: { light: '#C04E2E', dark: '#F59B80' },
  violet: { light: '#6D5BA8', dark: '#B7A8EC' },
  cyan: { light: '#1F7A99', dark: '#6FC3E0' },
  amber: { light: '#9C6300', dark: '#F2BE5A' },
  rose: { light: '#B5446A', dark: '#F093B3' },
  teal: { light: '#1F7F7D', dark: '#66CFCB' },
  blue: { light: '#3F68B8', dark: '#92B2F2' },
};

// Android selects an asset font by family name alone, so each weight is its own family.
export const FONT_FAMILIES = {
  regular: 'RedditSans-Regular',
  medium: 'RedditSans-Medium',
  semibold: 'RedditSans-SemiBold',
  bold: 'RedditSans-Bold',
};

export const TEXT_VARIANTS = {
  jumbo: { fontSize: 44, lineHeight: 52, weight: 'bold' },
  display: { fontSize: 28, lineHeight: 34, weight: 'bold' },
  heading: { fontSize: 21, lineHeight: 28, weight: 'bold' },
  header: { fontSize: 18, lineHeight: 24, weight: 'semibold' },
  lead: { fontSize: 18, lineHeight: 26, weight: 'medium' },
  body: { fontSize: 17, lineHeight: 26, weight: 'regular' },
  title: { fontSize: 16, lineHeight: 22, weight: 'bold' },
  label: { fontSize: 16, lineHeight: 23, weight: 'medium' },
  secondary: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  caption: { fontSize: 13, lineHeight: 18, weight: 'regular' },
  small: { fontSize: 12, lineHeight: 15, weight: 'semibold' },
};

export const RADII = { none: 0, small: 8, badge: 12, card: 16, large: 24, sheet: 28, full: 9999 };

export const SHADOWS = {
  card: { boxShadow: '0px 2px 8px rgba(0, 0, 0, 0.08)' },
  raised: { boxShadow: '0px 12px 32px rgba(0, 0, 0, 0.14)' },
  topEdge: { boxShadow: '0px -16px 24px -12px rgba(0, 0, 0, 0.16)' },
};

export const GUTTER = 16;
export const GAP = 12;
export const MAX_CONTENT_WIDTHS = { text: 672, wide: 1120, full: 4096 };

const palette = {
  blue900: '#1e3a8a',
  blue800: '#1e40af',
  blue300: '#93c5fd',
  blue200: '#bfdbfe',
  blue100: '#dbeafe',
  blue50: '#eff6ff',
  green800: '#166534',
  green700: '#15803d',
  green200: '#bbf7d0',
  green100: '#dcfce7',
  green50: '#f0fdf4',
  amber950: '#451a03',
  amber800: '#92400e',
  amber400: '#fbbf24',
  amber200: '#fde68a',
  amber100: '#fef3c7',
  amber50: '#fffbeb',
  red700: '#b91c1c',
  red600: '#dc2626',
  red200: '#fecaca',
  red100: '#fee2e2',
  red50: '#fef2f2',
  purple700: '#7e22ce',
  purple600: '#9333ea',
  purple200: '#e9d5ff',
  purple100: '#f3e8ff',
  purple50: '#faf5ff',
  slate900: '#0f172a',
  slate800: '#1e293b',
  slate600: '#475569',
  slate500: '#64748b',
  slate300: '#cbd5e1',
  slate200: '#e2e8f0',
  slate100: '#f1f5f9',
  slate50: '#f8fafc',
  white: '#ffffff',
} as const;

export const colors = {
  primary: {
    default: palette.blue800,
    pressed: palette.blue900,
    soft: palette.blue300,
    light: palette.blue100,
    tint: palette.blue50,
  },
  accent: {
    gold: palette.amber400,
    success: palette.green700,
    danger: palette.red600,
  },
  /** One color for each partner in a deal's split. */
  partners: [palette.purple600, palette.blue800, palette.amber400, palette.slate500],
  background: {
    screen: palette.slate50,
    surface: palette.white,
    subtle: palette.slate100,
    track: palette.slate200,
    inverse: palette.slate900,
  },
  border: { light: palette.slate100, default: palette.slate200, strong: palette.slate300 },
  text: {
    primary: palette.slate800,
    secondary: palette.slate500,
    /** Secondary text on a tinted background, where `secondary` has too little contrast. */
    onTint: palette.slate600,
    brand: palette.blue800,
    success: palette.green700,
    warning: palette.amber800,
    danger: palette.red700,
    partner: palette.purple700,
    inverse: palette.white,
    inverseSecondary: palette.blue100,
  },
  overlay: {
    transparent: 'rgba(15, 23, 42, 0)',
    backdrop: 'rgba(15, 23, 42, 0.45)',
    strong: 'rgba(15, 23, 42, 0.8)',
    lightFill: 'rgba(255, 255, 255, 0.12)',
    lightBorder: 'rgba(255, 255, 255, 0.35)',
  },
} as const;

export type TextColor = keyof typeof colors.text;

interface ToneColors {
  text: string;
  /** The background of a badge or an icon tile. */
  fill: string;
  /** The background of a notice or a tinted card. */
  surface: string;
  border: string;
}

function defineTone(text: string, fill: string, surface: string, border: string): ToneColors {
  return { text, fill, surface, border };
}

export const tones = {
  neutral: defineTone(palette.slate600, palette.slate100, palette.slate50, palette.slate200),
  info: defineTone(palette.blue800, palette.blue100, palette.blue50, palette.blue200),
  success: defineTone(palette.green800, palette.green100, palette.green50, palette.green200),
  warning: defineTone(palette.amber800, palette.amber100, palette.amber50, palette.amber200),
  danger: defineTone(palette.red700, palette.red100, palette.red50, palette.red200),
  partner: defineTone(palette.purple700, palette.purple100, palette.purple50, palette.purple200),
  launch: defineTone(palette.amber950, palette.amber400, palette.amber50, palette.amber200),
  commission: defineTone(palette.green800, palette.white, palette.white, palette.green200),
};

export type Tone = keyof typeof tones;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = {
  badge: 6,
  thumbnail: 10,
  card: 12,
  hero: 16,
  sheet: 20,
  full: 999,
} as const;

export const sizes = { header: 56, button: 50, touchTarget: 44, chip: 36 } as const;

export const shadows = {
  subtle: { boxShadow: '0 1px 2px rgba(15, 23, 42, 0.12)' },
  raised: { boxShadow: '0 4px 14px rgba(15, 23, 42, 0.08)' },
  floating: { boxShadow: '0 6px 16px rgba(30, 64, 175, 0.35)' },
} as const;

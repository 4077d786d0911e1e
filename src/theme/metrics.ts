export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 28 } as const;

export const cornerRadii = { input: 10, card: 15, sheet: 20, header: 30, pill: 999 } as const;

export const shadows = {
  card: '0 1px 4px rgba(17, 17, 20, 0.12)',
  raised: '0 0 8px rgba(17, 17, 20, 0.16)',
} as const;

export const MIN_TOUCH_SIZE = 44;

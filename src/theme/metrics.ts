export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const

export const radii = {
  badge: 6,
  control: 12,
  card: 16,
  floating: 18,
  sheet: 24,
  full: 999,
} as const

export const SCREEN_MARGIN = spacing.lg
export const MIN_TOUCH_SIZE = 44
export const DISABLED_OPACITY = 0.5

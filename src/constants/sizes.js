export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { small: 8, control: 12, card: 16, sheet: 24, pill: 999 };

export const size = { hairline: 1, touch: 44, control: 48, icon: 22, smallIcon: 16 };

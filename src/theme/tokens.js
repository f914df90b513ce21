export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radii = { field: 12, card: 16, sheet: 28, pill: 999 };

export const sizes = {
  touchTarget: 48,
  mainAction: 56,
  iconTile: 44,
  smallAvatar: 36,
  tabBar: 68,
  tabBarOverhang: 22,
};

export const shadows = {
  card: '0 1px 2px rgba(23, 28, 48, 0.06)',
  floating: '0 6px 20px rgba(23, 28, 48, 0.16)',
  primary: '0 6px 16px rgba(33, 62, 167, 0.28)',
};

export const opacities = { pressed: 0.68, disabled: 0.45 };

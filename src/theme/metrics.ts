export const GAP = 12;
export const TOUCH_SIZE = 44;
export const FIELD_HEIGHT = 52;
export const RADIUS = { tile: 12, row: 16, card: 20, pill: 100 } as const;

/** From this width the Dashboard shows the list and a client side by side. */
export const SPLIT_WIDTH = 768;
export const READABLE_WIDTH = 640;

/** Each weight is its own family, because Android cannot pick one by `fontWeight`. */
export const FONTS = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semibold: 'Poppins-SemiBold',
} as const;

export const TEXT_STYLES = {
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 18 },
  body: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 21 },
  title: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 24 },
  heading: { fontFamily: FONTS.semibold, fontSize: 20, lineHeight: 30 },
  hero: { fontFamily: FONTS.semibold, fontSize: 56, lineHeight: 72 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

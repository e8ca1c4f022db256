export const WINDOW_SIZES = {
  'Small phone': { width: 320, height: 568 },
  Phone: { width: 390, height: 844 },
  'Phone, landscape': { width: 844, height: 390 },
  'Open foldable': { width: 840, height: 700 },
  Tablet: { width: 1080, height: 810 },
};

export type WindowSizeName = keyof typeof WINDOW_SIZES;

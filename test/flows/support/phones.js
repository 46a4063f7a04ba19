// The dev panel's strip takes the top 24 px, as a status bar would.
export const PHONES = {
  small: { width: 360, height: 640 },
  usual: { width: 390, height: 844 },
  large: { width: 430, height: 932 },
};

// Each material is [near, far]: limbs on the far side of the body are lighter.
const figureColors = {
  mat: '#BFD0F2',
  ghost: '#C5D8FF',
  plain: {
    skin: ['#D99A72', '#EBC1A4'],
    top: ['#1F5AE0'],
    leggings: ['#27344D', '#71809B'],
    hair: ['#1A2233'],
  },
  muted: {
    skin: ['#BCC4D1', '#D3D9E2'],
    top: ['#AAB4C4'],
    leggings: ['#9FAABB', '#C3CAD6'],
    hair: ['#8F9BAE'],
  },
  highlighted: {
    skin: ['#F59E0B', '#F8B84A'],
    top: ['#F59E0B'],
    leggings: ['#DD8206', '#F2A936'],
  },
};

export default figureColors;

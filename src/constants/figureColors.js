import colors from './colors.js';

// Each material is [near, far]: limbs on the far side of the body are lighter.
const figureColors = {
  mat: '#C3D4F5',
  matEdge: '#9DB6E8',
  ghost: 'rgba(31, 90, 224, 0.17)',
  plain: {
    skin: ['#D8986F', '#EDC4A7'],
    face: ['#E3A880'],
    hair: ['#1A2233'],
    top: [colors.accent],
    leggings: ['#27344D', '#63738F'],
  },
  muted: {
    skin: ['#BDC3CD', '#CED3DB'],
    face: ['#C7CCD5'],
    hair: ['#8E97A6'],
    top: ['#A5ADBA'],
    leggings: ['#9AA3B1', '#B9C0CB'],
  },
  highlighted: { skin: ['#FFB81F'], top: ['#FFB81F'], leggings: ['#FFB81F'], rim: [colors.adjust] },
};

export default figureColors;

// Every text colour has a contrast of at least 4.5 on `page`, `panel` and its own tint.
const colors = {
  page: '#FFFFFF',
  panel: '#F6F8FB',
  hairline: '#E1E7EF',
  outline: '#8492A6',
  scrim: 'rgba(15, 23, 42, 0.5)',

  ink: '#101828',
  inkSoft: '#55627A',
  onAccent: '#FFFFFF',

  accent: '#1F5AE0',
  accentTint: '#E6EEFF',

  aligned: '#14753C',
  alignedTint: '#DFF6E7',
  adjust: '#A14A06',
  adjustTint: '#FFF1D0',
  danger: '#BE2020',
  dangerTint: '#FDEAEA',
};

export default colors;

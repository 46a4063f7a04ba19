const type = {
  display: { fontSize: 56, lineHeight: 62, fontWeight: '700', fontVariant: ['tabular-nums'] },
  title: { fontSize: 30, lineHeight: 36, fontWeight: '700' },
  headline: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  label: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 23 },
  small: { fontSize: 14, lineHeight: 20 },
  badge: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
};

export default type;

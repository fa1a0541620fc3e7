export const GLP1_COLORS = {
  top: '#7351BC',
  bottom: '#2A1B55',
  text: '#FFFFFF',
  textMuted: '#DDD0FA',
  badge: 'rgba(255, 255, 255, 0.94)',
};

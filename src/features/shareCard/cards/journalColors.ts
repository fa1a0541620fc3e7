export const JOURNAL_COLORS = {
  paper: '#F5EDDD',
  print: '#FFFDF8',
  rule: '#DCCFB6',
  grid: '#DCE8E1',
  ink: '#2A2620',
  inkMuted: '#675E4F',
  accent: '#94502F',
  line: '#1F5C4A',
  shadow: 'rgba(103, 78, 40, 0.14)',
  tape: 'rgba(232, 196, 120, 0.72)',
};

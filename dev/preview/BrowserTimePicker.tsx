import type { ReactNode } from 'react';
import type { TimePickerProps } from '../../src/services/TimePicker';
import { RADII, SPACING, TYPOGRAPHY } from '../../src/theme/tokens';
import { useTheme } from '../../src/theme/useTheme';

export function BrowserTimePicker({ time, onChangeTime }: TimePickerProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const style = {
    alignSelf: 'center',
    padding: SPACING.lg,
    border: `1px solid ${colors.border}`,
    borderRadius: RADII.field,
    background: colors.surface,
    color: colors.text,
    colorScheme,
    font: `${TYPOGRAPHY.title.fontSize}px ${TYPOGRAPHY.title.fontFamily}`,
  };
  return (
    <input
      type="time"
      aria-label="Time of day"
      defaultValue={time}
      onChange={({ target }) => target.value && onChangeTime(target.value)}
      style={style}
    />
  );
}

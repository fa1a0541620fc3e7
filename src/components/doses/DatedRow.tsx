import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getYear } from '../../domain/dates/calendar';
import type { EpochDay } from '../../domain/dates/epochDay';
import { useToday } from '../../services/useToday';
import { SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Chip } from '../Chip';
import { EntryButton } from '../EntryButton';
import { Text } from '../Text';

/** Without its year, an older date could be read as a future one. */
const MAX_AGE_WITHOUT_YEAR_DAYS = 180;

interface DatedRowProps {
  day: EpochDay;
  /** Pass false beneath a month heading. */
  needsMonth: boolean;
  title: string;
  /** Shown as a chip at the end of the row. */
  value: string;
  detail?: string;
  note: string;
  onPress: () => void;
}

/** A row of a ListGroup or a DatedRecordList. */
export function DatedRow({ title, value, detail, ...buttonProps }: DatedRowProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const { day, needsMonth } = buttonProps;
  const needsYear = needsMonth && today - day > MAX_AGE_WITHOUT_YEAR_DAYS;
  const detailText = [needsYear && getYear(day), detail].filter(Boolean).join(' · ');
  return (
    <View style={styles.row}>
      <EntryButton description={[title, value, detail].filter(Boolean).join(', ')} {...buttonProps}>
        <View style={styles.text}>
          <View style={styles.titleLine}>
            <Text preset="bodyStrong" maxScale={1.4} style={styles.title}>
              {title}
            </Text>
            <Chip tone="dose" label={value} />
          </View>
          {detailText !== '' && (
            <Text preset="detail" color="textMuted">
              {detailText}
            </Text>
          )}
        </View>
      </EntryButton>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border },
  text: { gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  title: { flexShrink: 1 },
}));

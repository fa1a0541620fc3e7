import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { Text } from '../../components/Text';
import type { ReminderRule } from '../../domain/reminders/reminderDays';
import { SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { DETAILS_BY_KIND } from './reminderKinds';
import { ScheduleSummary } from './ScheduleSummary';
import { useReminderDescription } from './useReminders';

/** Shows the notification's text, and when it will arrive. */
export function NotificationPreview({ rule }: { rule: ReminderRule }): ReactNode {
  const styles = useStyles();
  const description = useReminderDescription(rule);
  const { tone, notificationText } = DETAILS_BY_KIND[rule.kind];
  return (
    <Card>
      <View style={styles.notification}>
        <IconBadge icon={BellRing} tone={tone} size={40} />
        <View style={styles.text}>
          <Text preset="bodyStrong">{notificationText.title}</Text>
          <Text preset="detail">{notificationText.body}</Text>
        </View>
      </View>
      <ScheduleSummary {...description} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notification: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  text: { flex: 1 },
}));

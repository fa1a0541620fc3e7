import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useProfile, useWeightSeries } from '../../database/useJournal';
import { computeGoalPercent } from '../../domain/weight/goal';
import { computeGoalDay, computeProjection } from '../../domain/weight/projection';
import { useNavigation } from '../../navigation/useNavigation';
import { useFormatter } from '../../services/useFormatter';
import { useToday } from '../../services/useToday';
import { SPACING } from '../../theme/tokens';

interface GoalProgressProps {
  startKg: number;
  currentKg: number;
}

export function GoalProgress({ startKg, currentKg }: GoalProgressProps): ReactNode {
  const today = useToday();
  const profile = useProfile();
  const { openModal } = useNavigation();
  const { formatDate, formatWeight } = useFormatter();
  const projection = computeProjection(useWeightSeries(), today);

  if (profile.goalKg === undefined) {
    return (
      <View style={styles.goalAction}>
        <TextButton
          icon={Flag}
          label="Set a goal"
          onPress={() => openModal({ name: 'goalEditor' })}
        />
      </View>
    );
  }

  const percent = computeGoalPercent(startKg, currentKg, profile.goalKg, profile.unit);
  const isReached = percent === 100;
  const goalText = formatWeight(profile.goalKg);
  const goalDay = projection && computeGoalDay(projection, profile, today);
  return (
    <View style={styles.progress}>
      <ProgressBar label="Goal progress" percent={percent} />
      <View style={styles.captions}>
        <Text preset="caption" color="textMuted" style={styles.caption}>
          {isReached ? `Goal of ${goalText} reached` : `${percent}% of the way to ${goalText}`}
        </Text>
        {goalDay !== undefined && !isReached && (
          <Text preset="caption" color="textMuted">
            Around {formatDate(goalDay)}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  goalAction: { alignItems: 'flex-start', marginVertical: -SPACING.md },
  progress: { gap: 10 },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  caption: { flexShrink: 1 },
});

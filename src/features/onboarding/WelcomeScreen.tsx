import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { DisclaimerCard } from '../../components/DisclaimerCard';
import { Icon } from '../../components/Icon';
import { SceneFan } from '../../components/photos/SceneFan';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useWrite } from '../../components/useWrite';
import { acceptDisclaimer } from '../../database/operations/profileOperations';
import { clampValue } from '../../domain/math';
import { useRegion } from '../../services/useFormatter';
import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const MIN_FAN_WIDTH = 130;
const MAX_FAN_WIDTH = 340;
/** The fan shrinks on a short screen and with large text, to keep the disclaimer in view. */
const RESERVED_HEIGHT = 510;

export function WelcomeScreen(): ReactNode {
  const runWrite = useWrite();
  const { defaultUnit } = useRegion();
  const { width, height } = useSafeAreaFrame();
  const reservedHeight = RESERVED_HEIGHT * useTheme().fontScale;
  const availableWidth = Math.min(width - 2 * SPACING.xl, height - reservedHeight);

  return (
    <Screen
      footer={
        <Button
          label="I understand"
          onPress={() => runWrite((transaction) => acceptDisclaimer(transaction, defaultUnit))}
        />
      }
    >
      <View style={styles.introduction}>
        <SceneFan
          scenes={['meal', 'trail', 'dusk']}
          width={clampValue(availableWidth, MIN_FAN_WIDTH, MAX_FAN_WIDTH)}
        />
        <Text role="heading" preset="title" align="center">
          {'Your weight,\ntold as a story'}
        </Text>
        <Text color="textMuted" align="center">
          Photos, weigh-ins and shots in one journal that stays on this phone.
        </Text>
      </View>
      <DisclaimerCard />
      <View style={styles.privacyLine}>
        <Icon icon={Lock} color="textMuted" size={14} />
        <Text preset="caption" color="textMuted" style={styles.privacyText}>
          No account. No tracking. No network.
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.xxl,
    paddingBottom: SPACING.md,
  },
  privacyLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  privacyText: { flexShrink: 1 },
});

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { ScreenHeading } from '../../components/ScreenHeading';
import { TextButton } from '../../components/TextButton';
import type { Profile } from '../../domain/records/profile';
import { SPACING } from '../../theme/tokens';

export const STEP_COUNT = 3;

export interface StepNavigation {
  stepIndex: number;
  showPreviousStep: () => void;
  /** Saves `changes`, then shows the next step or ends onboarding. */
  completeStep: (changes?: Partial<Profile>) => Promise<void>;
}

interface OnboardingStepProps {
  navigation: StepNavigation;
  /** The valid answers on this step so far. Skip saves them. */
  answers?: Partial<Profile>;
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

function StepHeader({
  navigation,
  answers,
}: Pick<OnboardingStepProps, 'navigation' | 'answers'>): ReactNode {
  const { stepIndex, showPreviousStep, completeStep } = navigation;
  return (
    <View style={styles.header}>
      <View style={styles.headerStart}>
        {stepIndex > 0 && <IconButton icon={ChevronLeft} label="Back" onPress={showPreviousStep} />}
      </View>
      <View style={styles.headerColumn}>
        <ProgressBar
          label={`Step ${stepIndex + 1} of ${STEP_COUNT}`}
          percent={((stepIndex + 1) / STEP_COUNT) * 100}
        />
      </View>
      <View style={styles.headerColumn}>
        <TextButton label="Skip" onPress={() => completeStep({ ...answers, isOnboarded: true })} />
      </View>
    </View>
  );
}

export function OnboardingStep({
  navigation,
  answers,
  title,
  message,
  footer,
  children,
}: OnboardingStepProps): ReactNode {
  return (
    <Screen header={<StepHeader navigation={navigation} answers={answers} />} footer={footer}>
      <View style={styles.introduction}>
        <ScreenHeading title={title} message={message} />
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
  },
  headerStart: { flex: 1, alignItems: 'flex-start' },
  headerColumn: { flex: 1 },
  introduction: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});

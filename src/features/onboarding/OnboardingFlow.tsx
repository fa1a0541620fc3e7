import { useState, type ReactNode } from 'react';
import { useProfileUpdate } from '../../components/useProfileUpdate';
import { useBackButton } from '../../services/useBackButton';
import { BasicsStep } from './BasicsStep';
import { MedicationStep } from './MedicationStep';
import { STEP_COUNT, type StepNavigation } from './OnboardingStep';
import { PermissionsStep } from './PermissionsStep';

interface OnboardingFlowProps {
  /** One PermissionRow per optional permission. */
  permissionRows: ReactNode;
}

export function OnboardingFlow({ permissionRows }: OnboardingFlowProps): ReactNode {
  const saveProfile = useProfileUpdate();
  const [stepIndex, setStepIndex] = useState(0);

  const navigation: StepNavigation = {
    stepIndex,
    showPreviousStep: () => setStepIndex(stepIndex - 1),
    completeStep: async (changes = {}) => {
      const isOnboarded = stepIndex === STEP_COUNT - 1;
      const isSaved = await saveProfile({ isOnboarded, ...changes });
      if (isSaved && !isOnboarded) {
        setStepIndex(stepIndex + 1);
      }
    },
  };
  useBackButton(navigation.showPreviousStep, stepIndex > 0);

  switch (stepIndex) {
    case 0:
      return <BasicsStep navigation={navigation} />;
    case 1:
      return <MedicationStep navigation={navigation} />;
    default:
      return <PermissionsStep navigation={navigation}>{permissionRows}</PermissionsStep>;
  }
}

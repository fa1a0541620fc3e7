import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { OnboardingStep, type StepNavigation } from './OnboardingStep';

interface PermissionsStepProps {
  navigation: StepNavigation;
  children: ReactNode;
}

export function PermissionsStep({ navigation, children }: PermissionsStepProps): ReactNode {
  return (
    <OnboardingStep
      navigation={navigation}
      title="Only what you allow"
      message="The journal works without any of these. Nothing it reads leaves your phone."
      footer={<Button label="Start my journal" onPress={navigation.completeStep} />}
    >
      <ListGroup>{children}</ListGroup>
    </OnboardingStep>
  );
}

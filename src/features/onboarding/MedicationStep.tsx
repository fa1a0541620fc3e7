import BookOpen from 'lucide-react-native/icons/book-open';
import Syringe from 'lucide-react-native/icons/syringe';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ChoiceCard } from '../../components/ChoiceCard';
import { useProfile } from '../../database/useJournal';
import { OnboardingStep, type StepNavigation } from './OnboardingStep';

export function MedicationStep({ navigation }: { navigation: StepNavigation }): ReactNode {
  const [glp1Mode, setGlp1Mode] = useState(useProfile().glp1Mode);
  return (
    <OnboardingStep
      navigation={navigation}
      answers={{ glp1Mode }}
      title="Do you take a GLP‑1?"
      message="Such as Zepbound, Wegovy, Mounjaro or Ozempic. Your answer stays on this phone."
      footer={<Button label="Continue" onPress={() => navigation.completeStep({ glp1Mode })} />}
    >
      <ChoiceCard
        icon={Syringe}
        tone="dose"
        title="Yes, or I’m tapering off"
        description="Adds shots, side effects and a taper companion to your journal."
        isSelected={glp1Mode}
        onPress={() => setGlp1Mode(true)}
      />
      <ChoiceCard
        icon={BookOpen}
        title="No, just the journal"
        description="Weigh-ins, photos and chapters, with no mention of medication."
        isSelected={!glp1Mode}
        onPress={() => setGlp1Mode(false)}
      />
    </OnboardingStep>
  );
}

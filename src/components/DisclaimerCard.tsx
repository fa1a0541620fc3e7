import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { InfoCard } from './InfoCard';

export function DisclaimerCard(): ReactNode {
  return (
    <InfoCard
      icon={Stethoscope}
      title="A journal, not medical advice"
      message="This app records what you enter. It does not diagnose, treat or recommend a dose. Talk to your provider before you start, change or stop a medication."
    />
  );
}

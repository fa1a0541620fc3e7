import Share from 'lucide-react-native/icons/share';
import { useMemo, useState, type ReactNode } from 'react';
import { AddWeighInButton } from '../../components/AddWeighInButton';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ModalHeader } from '../../components/ModalHeader';
import { usePhotoState } from '../../components/photos/PhotoStateProvider';
import { SceneFan } from '../../components/photos/SceneFan';
import { Screen } from '../../components/Screen';
import { useProfile, useRecords, useWeightSeries } from '../../database/useJournal';
import { computeComparison } from '../../domain/compare/computeComparison';
import { selectDefaultPair } from '../../domain/compare/selectDefaultPair';
import { useCloseWhenMissing, useNavigation } from '../../navigation/useNavigation';
import { ComparisonFigures } from './ComparisonFigures';
import { ComparisonPictures } from './ComparisonPictures';
import { DateButtons } from './DateButtons';

const HEADER = <ModalHeader title="Compare" />;

function EmptyCompareScreen(): ReactNode {
  return (
    <Screen header={HEADER}>
      <EmptyState
        illustration={<SceneFan />}
        title="It takes two days to compare."
        message="Weigh in on another day to see the two side by side. Photos are optional."
      >
        <AddWeighInButton />
      </EmptyState>
    </Screen>
  );
}

function ComparisonScreen(): ReactNode {
  const { openModal } = useNavigation();
  const { isPhotoMissing } = usePhotoState();
  const weighIns = useRecords('weighIns');
  const { unit } = useProfile();
  const [selections, setSelections] = useState(() => selectDefaultPair(weighIns, isPhotoMissing));
  const comparison = useMemo(
    () => selections && computeComparison(weighIns, selections, unit),
    [selections, unit, weighIns],
  );
  useCloseWhenMissing(comparison);
  if (!selections || !comparison) {
    return null;
  }

  const openShareCard = (): void =>
    openModal({ name: 'shareCard', subject: { kind: 'comparison', selections } });
  return (
    <Screen
      header={HEADER}
      footer={<Button label="Make a share card" icon={Share} onPress={openShareCard} />}
    >
      <ComparisonPictures comparison={comparison} />
      <DateButtons comparison={comparison} onChange={setSelections} />
      <ComparisonFigures comparison={comparison} />
    </Screen>
  );
}

export function CompareScreen(): ReactNode {
  return useWeightSeries().dailyMeans.length > 1 ? <ComparisonScreen /> : <EmptyCompareScreen />;
}

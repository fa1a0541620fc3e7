import Sparkles from 'lucide-react-native/icons/sparkles';
import Syringe from 'lucide-react-native/icons/syringe';
import { useOptionPicker } from '../../components/sheets/useOptionPicker';
import { useYearPicker } from '../../components/sheets/useYearPicker';
import { useWeighInPicker } from '../../components/weighInPicker/useWeighInPicker';
import { selectDefaultPair } from '../../domain/compare/selectDefaultPair';
import { resolveSelection } from '../../domain/compare/weighInSelection';
import { formatMilestone } from '../../domain/milestones/milestone';
import type { CardSource, CardSubject } from '../../domain/shareCard/cardTypes';
import { useFormatter } from '../../services/useFormatter';

type SubjectKind = CardSubject['kind'];
type PickSubject = () => Promise<CardSubject | undefined>;

export const SUBJECT_KINDS: Record<SubjectKind, { label: string; description: string }> = {
  milestone: { label: 'Milestone', description: 'A moment you reached' },
  weighIn: { label: 'Weigh-in', description: 'Your progress on one day' },
  comparison: { label: 'Comparison', description: 'Two dates, then and now' },
  year: { label: 'Year', description: 'A calendar year in review' },
};

const MILESTONE_BADGES = {
  weight: { icon: Sparkles, tone: 'primary' },
  medication: { icon: Syringe, tone: 'dose' },
} as const;

function listAvailableKinds({ milestones, series }: CardSource): SubjectKind[] {
  return [
    ...(milestones.length > 0 ? (['milestone'] as const) : []),
    'weighIn',
    ...(series.dailyMeans.length > 1 ? (['comparison'] as const) : []),
    'year',
  ];
}

/** Asks for the kind of card, and then for the milestone, weigh-in or year. */
export function useSubjectPicker(current: CardSubject, source: CardSource): PickSubject {
  const formatter = useFormatter();
  const pickOption = useOptionPicker();
  const pickWeighIn = useWeighInPicker();
  const pickYear = useYearPicker();

  const pickersByKind: Record<SubjectKind, PickSubject> = {
    milestone: async () => {
      const milestoneId = await pickOption({
        title: 'Choose a milestone',
        options: source.milestones
          .map((milestone) => ({
            ...MILESTONE_BADGES[milestone.category],
            value: milestone.id,
            label: formatMilestone(milestone, formatter),
            description: formatter.formatDateWithYear(milestone.range.endDay),
          }))
          .reverse(),
        selectedValue: current.kind === 'milestone' ? current.milestoneId : undefined,
      });
      return milestoneId === undefined ? undefined : { kind: 'milestone', milestoneId };
    },
    weighIn: async () => {
      const selection = await pickWeighIn(
        'Choose a weigh-in',
        current.kind === 'weighIn'
          ? resolveSelection(source.weighIns, current.selection)
          : undefined,
      );
      return selection && { kind: 'weighIn', selection };
    },
    comparison: async () => {
      const selections =
        current.kind === 'comparison'
          ? current.selections
          : selectDefaultPair(source.weighIns, source.isPhotoMissing);
      return selections && { kind: 'comparison', selections };
    },
    year: async () => {
      const year = await pickYear(current.kind === 'year' ? current.year : undefined);
      return year === undefined ? undefined : { kind: 'year', year };
    },
  };

  return async () => {
    const kind = await pickOption({
      title: 'What’s on the card?',
      options: listAvailableKinds(source).map((value) => ({ value, ...SUBJECT_KINDS[value] })),
      selectedValue: current.kind,
    });
    return kind && pickersByKind[kind]();
  };
}

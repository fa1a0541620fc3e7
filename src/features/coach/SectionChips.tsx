import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChipRow, ToggleChip } from '../../components/Chip';
import { Text } from '../../components/Text';
import {
  SECTION_LABELS,
  type CoachSection,
  type SectionFlags,
} from '../../domain/coach/coachSections';

const MEDICATION_SECTIONS: readonly CoachSection[] = ['doses', 'sideEffects', 'taperCheckIns'];

interface SectionChipsProps {
  offeredSections: readonly CoachSection[];
  sections: SectionFlags;
  onToggle: (section: CoachSection) => void;
}

export function SectionChips({
  offeredSections,
  sections,
  onToggle,
}: SectionChipsProps): ReactNode {
  return (
    <View>
      <Text role="heading" preset="label" color="textMuted">
        What to include
      </Text>
      <ChipRow>
        {offeredSections.map((section) => (
          <ToggleChip
            key={section}
            label={SECTION_LABELS[section]}
            tone={MEDICATION_SECTIONS.includes(section) ? 'dose' : 'primary'}
            isSelected={sections[section]}
            onPress={() => onToggle(section)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

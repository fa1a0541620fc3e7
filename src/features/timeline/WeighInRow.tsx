import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { EntryButton } from '../../components/EntryButton';
import { Text } from '../../components/Text';
import { useRecords } from '../../database/useJournal';
import { useVisibleTags } from '../../database/useVisibleRecords';
import { findChapter } from '../../domain/chapters/findChapter';
import type { Formatter } from '../../domain/format/createFormatter';
import { selectTagsByIds } from '../../domain/tags/tagRules';
import type { WeighInEntry } from '../../domain/timeline/buildTimelineEntries';
import { computeWeightChange } from '../../domain/weight/units';
import { useNavigation } from '../../navigation/useNavigation';
import { useFormatter } from '../../services/useFormatter';
import { SPACING } from '../../theme/tokens';
import { RowThumbnails } from './RowThumbnails';

const MAX_VISIBLE_TAG_COUNT = 3;

interface WeighInRowProps {
  entry: WeighInEntry;
  needsMonth: boolean;
  opensChapter: boolean;
}

/** Omits the unit, which the weight before it shows. An unsigned `0.0` would read as part of it. */
function formatRowChange(changeKg: number, formatter: Formatter): string | undefined {
  return changeKg === 0 ? 'no change' : formatter.getWeightChangeParts(changeKg)[0]?.value;
}

export function WeighInRow({ entry, needsMonth, opensChapter }: WeighInRowProps): ReactNode {
  const { day, weighIn, previousWeightKg, injections } = entry;
  const { openModal } = useNavigation();
  const formatter = useFormatter();
  const { formatDose, formatWeight, unit } = formatter;
  const chapters = useRecords('chapters');
  const tags = selectTagsByIds(useVisibleTags(), weighIn.tagIds);
  const hiddenTagCount = tags.length - MAX_VISIBLE_TAG_COUNT;
  const weightText = formatWeight(weighIn.weightKg);
  const changeText =
    previousWeightKg === undefined
      ? undefined
      : formatRowChange(computeWeightChange(previousWeightKg, weighIn.weightKg, unit), formatter);
  const descriptionParts = [
    weightText,
    changeText,
    ...injections.map(({ doseMg }) => `shot of ${formatDose(doseMg)}`),
    ...tags.map(({ label }) => label),
  ];

  function openEntry(): void {
    const chapter = opensChapter ? findChapter(chapters, day) : undefined;
    openModal(
      chapter
        ? { name: 'chapter', chapterId: chapter.id }
        : { name: 'weighInEditor', weighInId: weighIn.id },
    );
  }

  return (
    <>
      <EntryButton
        day={day}
        needsMonth={needsMonth}
        description={descriptionParts.filter(Boolean).join(', ')}
        note={weighIn.note}
        onPress={openEntry}
      >
        <View style={styles.weightLine}>
          <Text preset="bodyStrong">{weightText}</Text>
          <Text preset="label" color="textMuted">
            {changeText}
          </Text>
        </View>
        {injections.length + tags.length > 0 && (
          <View style={styles.chips}>
            {injections.map(({ id, doseMg }) => (
              <Chip key={id} icon={Syringe} tone="dose" label={formatDose(doseMg)} />
            ))}
            {tags.slice(0, MAX_VISIBLE_TAG_COUNT).map(({ id, label }) => (
              <Chip key={id} label={label} />
            ))}
            {hiddenTagCount > 0 && <Chip label={`+${hiddenTagCount}`} />}
          </View>
        )}
      </EntryButton>
      {weighIn.photos.length > 0 && <RowThumbnails weighIn={weighIn} />}
    </>
  );
}

const styles = StyleSheet.create({
  weightLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});

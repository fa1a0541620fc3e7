import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipRow, ToggleChip } from '../../components/Chip';
import type { FieldProps } from '../../components/form/useForm';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useProfile, useRecords } from '../../database/useJournal';
import { useVisibleTags } from '../../database/useVisibleRecords';
import type { Tag } from '../../domain/records/tag';
import {
  getVisibleCategories,
  selectTagsByIds,
  suggestTags,
  TAG_CATEGORY_LABELS,
} from '../../domain/tags/tagRules';
import { useNavigation } from '../../navigation/useNavigation';

type TagFieldProps = FieldProps<string[]>;

function TagChips({ tags, value, onChange }: TagFieldProps & { tags: readonly Tag[] }): ReactNode {
  return (
    <ChipRow>
      {tags.map(({ id, label, category }) => {
        const isSelected = value.includes(id);
        return (
          <ToggleChip
            key={id}
            label={label}
            tone={category === 'glp1' ? 'dose' : 'primary'}
            isSelected={isSelected}
            onPress={() =>
              onChange(isSelected ? value.filter((tagId) => tagId !== id) : [...value, id])
            }
          />
        );
      })}
    </ChipRow>
  );
}

function AllTags(field: TagFieldProps): ReactNode {
  const { openModal } = useNavigation();
  const categories = getVisibleCategories(useProfile().glp1Mode);
  const tags = useVisibleTags().filter(
    ({ id, isArchived }) => !isArchived || field.value.includes(id),
  );
  return (
    <>
      {categories.map((category) => (
        <View key={category}>
          <Text preset="caption" color="textMuted">
            {TAG_CATEGORY_LABELS[category]}
          </Text>
          <TagChips tags={tags.filter((tag) => tag.category === category)} {...field} />
        </View>
      ))}
      <View style={styles.manageAction}>
        <TextButton label="Add or edit tags" onPress={() => openModal({ name: 'tagManager' })} />
      </View>
    </>
  );
}

export function TagField(field: TagFieldProps): ReactNode {
  const tags = useVisibleTags();
  const suggestedTags = suggestTags(tags, useRecords('weighIns'));
  const [showsAll, setShowsAll] = useState(false);
  const shortList = [...new Set([...suggestedTags, ...selectTagsByIds(tags, field.value)])];

  return (
    <Section
      title="Tags"
      action={{
        label: showsAll ? 'Fewer tags' : 'All tags',
        onPress: () => setShowsAll(!showsAll),
      }}
    >
      {showsAll ? <AllTags {...field} /> : <TagChips tags={shortList} {...field} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  manageAction: { alignItems: 'flex-start' },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { ChipButton, ChipRow } from '../../components/Chip';
import { ModalHeader } from '../../components/ModalHeader';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useProfile, useRecords } from '../../database/useJournal';
import type { TagCategory } from '../../domain/records/tag';
import { getVisibleCategories, TAG_CATEGORY_LABELS } from '../../domain/tags/tagRules';
import { useNavigation } from '../../navigation/useNavigation';
import { SPACING } from '../../theme/tokens';

function CategorySection({ category }: { category: TagCategory }): ReactNode {
  const { openModal } = useNavigation();
  const tags = useRecords('tags').filter((tag) => tag.category === category && !tag.isArchived);
  const title = TAG_CATEGORY_LABELS[category];

  return (
    <Section
      title={title}
      action={{
        label: 'Add',
        accessibilityLabel: `Add a tag to ${title}`,
        onPress: () => openModal({ name: 'tagEditor', category }),
      }}
    >
      <Card style={styles.card}>
        <ChipRow>
          {tags.map(({ id, label }) => (
            <ChipButton
              key={id}
              label={label}
              accessibilityLabel={`Edit ${label}`}
              onPress={() => openModal({ name: 'tagEditor', category, tagId: id })}
            />
          ))}
          {tags.length === 0 && <Text color="textMuted">No tags here yet.</Text>}
        </ChipRow>
      </Card>
    </Section>
  );
}

export function TagManagerScreen(): ReactNode {
  const categories = getVisibleCategories(useProfile().glp1Mode);
  return (
    <Screen header={<ModalHeader title="Tags" />}>
      <Text color="textMuted">Tap a tag to rename or delete it.</Text>
      {categories.map((category) => (
        <CategorySection key={category} category={category} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
});

import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Heart from 'lucide-react-native/icons/heart';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import type { TagUsage } from '../../../domain/recap/computeRecap';
import type { TagCategory } from '../../../domain/records/tag';
import { useFormatter } from '../../../services/useFormatter';
import { RADII, SPACING } from '../../../theme/tokens';
import { RECAP_PALETTES, RECAP_SURFACE_COLOR } from './recapPalettes';

const CATEGORY_ICONS: Record<TagCategory, LucideIcon> = {
  mood: Heart,
  meals: Utensils,
  training: Activity,
  glp1: Thermometer,
};

const DARK_COLOR = RECAP_PALETTES.indigo.background[1];
const LIGHT_COLOR = RECAP_PALETTES.indigo.highlight;

function TagCard({ usage, isFirst }: { usage: TagUsage; isFirst: boolean }): ReactNode {
  const { formatCount } = useFormatter();
  const CategoryIcon = CATEGORY_ICONS[usage.tag.category];
  const color = isFirst ? DARK_COLOR : LIGHT_COLOR;
  const align = isFirst ? 'center' : 'left';
  return (
    <View style={[styles.card, isFirst ? styles.firstCard : styles.otherCard]}>
      <View aria-hidden style={isFirst && styles.iconDisc}>
        <CategoryIcon color={LIGHT_COLOR} size={isFirst ? 48 : 32} strokeWidth={1.4} />
      </View>
      <View style={styles.text}>
        <Text preset={isFirst ? 'title' : 'heading'} align={align} style={{ color }}>
          {usage.tag.label}
        </Text>
        <Text preset="reflection" align={align} maxScale={1.3} style={{ color }}>
          {formatCount(usage.weighInCount, 'time')}
        </Text>
      </View>
    </View>
  );
}

/** `usages` is most used first. */
export function TagRanking({ usages }: { usages: readonly TagUsage[] }): ReactNode {
  return usages.map((usage, index) => (
    <TagCard key={usage.tag.id} usage={usage} isFirst={index === 0} />
  ));
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADII.card,
  },
  firstCard: { paddingVertical: SPACING.xxl, backgroundColor: LIGHT_COLOR },
  otherCard: {
    flexDirection: 'row',
    paddingVertical: SPACING.lg,
    backgroundColor: RECAP_SURFACE_COLOR,
  },
  iconDisc: { padding: SPACING.xl, borderRadius: RADII.pill, backgroundColor: DARK_COLOR },
  text: { flexShrink: 1 },
});

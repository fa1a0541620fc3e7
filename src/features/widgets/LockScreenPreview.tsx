import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { joinQuantityParts } from '../../domain/format/createWeightFormatter';
import { useFormatter } from '../../services/useFormatter';
import { useToday } from '../../services/useToday';
import { COLORS_BY_SCHEME, RADII, SPACING, TYPOGRAPHY } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { EMPTY_WEIGHT_TEXT, type PreviewContent } from './usePreviewContent';
import { Wallpaper } from './Wallpaper';

const ACCESSORY_HEIGHT = 60;

export function LockScreenPreview({ content }: { content: PreviewContent }): ReactNode {
  const styles = useStyles();
  const dateText = useFormatter().formatDateWithWeekday(useToday());
  const { weight, counter } = content;
  const headline = weight ? joinQuantityParts(weight.headline) : 'Weight Journal';
  const detail = weight?.detail ?? EMPTY_WEIGHT_TEXT;
  const counterSuffix = counter ? `, Day ${counter.dayNumber}` : '';

  return (
    <Wallpaper>
      <View style={[StyleSheet.absoluteFill, styles.scrim]} />
      <View
        accessible
        role="img"
        aria-label={`Lock screen widgets: ${headline}, ${detail}${counterSuffix}`}
        style={styles.screen}
      >
        <Text preset="label" color="onScrim">
          {dateText}
        </Text>
        <Text preset="display" color="onScrim" style={styles.clock}>
          9:41
        </Text>
        <View style={styles.accessories}>
          <View style={[styles.accessory, styles.rectangular]}>
            <View style={styles.headline}>
              <Text preset="bodyStrong" color="onScrim">
                {headline}
              </Text>
              <Text preset="caption" color="onScrim">
                {weight?.caption}
              </Text>
            </View>
            <Text preset="label" color="onScrim">
              {detail}
            </Text>
          </View>
          {counter && (
            <View style={[styles.accessory, styles.circular]}>
              <Text preset="caption" color="onScrim">
                Day
              </Text>
              <Text preset="bodyStrong" color="onScrim">
                {counter.dayNumber}
              </Text>
            </View>
          )}
        </View>
      </View>
    </Wallpaper>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { backgroundColor: COLORS_BY_SCHEME.dark.doseMuted, opacity: 0.75 },
  screen: { alignItems: 'center', paddingVertical: SPACING.sm },
  clock: { fontFamily: TYPOGRAPHY.bodyStrong.fontFamily },
  accessories: { flexDirection: 'row', gap: SPACING.md, marginTop: SPACING.sm },
  accessory: {
    height: ACCESSORY_HEIGHT,
    justifyContent: 'center',
    backgroundColor: `${colors.onScrim}24`,
  },
  rectangular: { paddingHorizontal: SPACING.md, borderRadius: RADII.field },
  circular: { width: ACCESSORY_HEIGHT, alignItems: 'center', borderRadius: RADII.pill },
  headline: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
}));

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLayoutSize } from '../../components/useLayoutSize';
import type { ChartCaption } from '../../domain/charts/chartText';
import { clampValue } from '../../domain/math';
import { useNavigation } from '../../navigation/useNavigation';
import { RADII, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';

/** Both captions keep to two lines, so that the plot does not move under a finger. */
const MAX_TEXT_SCALE = 1.15;

interface PointCalloutProps extends ChartCaption {
  weighInId: string;
  anchorX: number;
  containerWidth: number;
}

export function RangeCaption({ title, detail }: ChartCaption): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.caption}>
      <Text preset="label" maxScale={MAX_TEXT_SCALE} numberOfLines={1}>
        {title}
      </Text>
      <Text preset="caption" color="textMuted" maxScale={MAX_TEXT_SCALE} numberOfLines={1}>
        {detail}
      </Text>
    </View>
  );
}

/** Centered above the selected point as far as the card allows. Pressing it opens the weigh-in. */
export function PointCallout({
  title,
  detail,
  weighInId,
  anchorX,
  containerWidth,
}: PointCalloutProps): ReactNode {
  const styles = useStyles();
  const { openModal } = useNavigation();
  const { width, onLayout } = useLayoutSize();
  const translateX = clampValue(anchorX - width / 2, 0, containerWidth - width);

  return (
    <Touchable
      aria-label={`Open weigh-in: ${title}. ${detail}`}
      onLayout={onLayout}
      onPress={() => openModal({ name: 'weighInEditor', weighInId })}
      style={[
        styles.caption,
        styles.callout,
        { transform: [{ translateX }] },
        width === 0 && styles.unmeasured,
      ]}
    >
      <View style={styles.calloutText}>
        <Text preset="label" color="background" maxScale={MAX_TEXT_SCALE}>
          {title}
        </Text>
        <Text preset="caption" color="background" maxScale={MAX_TEXT_SCALE}>
          {detail}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="background" size={16} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  caption: { paddingVertical: 6 },
  callout: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: 6,
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.text,
  },
  calloutText: { flexShrink: 1 },
  unmeasured: { opacity: 0 },
}));

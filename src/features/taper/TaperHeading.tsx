import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { describeTaper } from '../../domain/taper/describeTaper';
import { isPlanInEffect, type CurrentTaper } from '../../domain/taper/taperStatus';
import { useFormatter } from '../../services/useFormatter';
import { useToday } from '../../services/useToday';
import { SPACING } from '../../theme/tokens';

export function TaperHeading({ taper }: { taper: CurrentTaper }): ReactNode {
  const { statusLabel, headline, detail } = describeTaper(taper, useToday(), useFormatter());
  return (
    <View style={styles.heading}>
      <Text preset="label" color="dose">
        {statusLabel} · {taper.plan.drug}
      </Text>
      <Text role="heading" preset="title">
        {headline}
      </Text>
      {!isPlanInEffect(taper) && <Text color="textMuted">{detail}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs },
});

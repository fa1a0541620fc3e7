import Sunrise from 'lucide-react-native/icons/sunrise';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressRing, type ProgressRingProps } from '../../components/doses/ProgressRing';
import { Text } from '../../components/Text';
import { formatDrugAndDose } from '../../domain/doses/doseText';
import type { Formatter } from '../../domain/format/createFormatter';
import { useFormatter } from '../../services/useFormatter';
import { SPACING } from '../../theme/tokens';
import type { DoseStatus } from './useDoseStatus';

interface SummaryContent extends ProgressRingProps {
  title: string;
  detail: string;
}

function getSummaryContent(status: DoseStatus, formatter: Formatter): SummaryContent {
  const { lastInjection, counterText, nextInjectionText } = status;
  if (status.isOffGlp1 || !lastInjection) {
    const detail = `Since your stop date, ${formatter.formatDate(status.counterStartDay)}`;
    return { icon: Sunrise, fraction: 1, title: counterText, detail };
  }
  return {
    icon: Syringe,
    fraction: status.intervalFraction,
    title: formatDrugAndDose(lastInjection, formatter),
    detail: [counterText, nextInjectionText].filter(Boolean).join(', '),
  };
}

export function DoseSummary({ status }: { status: DoseStatus }): ReactNode {
  const { title, detail, ...ringProps } = getSummaryContent(status, useFormatter());
  return (
    <View style={styles.summary}>
      <ProgressRing {...ringProps} />
      <View style={styles.text}>
        <Text role="heading" preset="heading">
          {title}
        </Text>
        <Text preset="detail" color="textMuted">
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});

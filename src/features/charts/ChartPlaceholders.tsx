import ChartLine from 'lucide-react-native/icons/chart-line';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { AddWeighInButton } from '../../components/AddWeighInButton';
import { EmptyState } from '../../components/EmptyState';
import { IconBadge } from '../../components/IconBadge';
import { Notice } from '../../components/Notice';
import type { ChartMetric } from '../../domain/charts/chartMetrics';

const EMPTY_TEXTS: Record<ChartMetric, { title: string; message: string }> = {
  weightKg: {
    title: 'Your line starts here',
    message:
      'One weigh-in draws the first point. A few more add your average, weekly trend and pace.',
  },
  bodyFatPct: {
    title: 'No body fat logged',
    message: 'A weigh-in can include your body fat. Add one to start this chart.',
  },
  leanKg: {
    title: 'No lean mass logged',
    message: 'A weigh-in can include your lean mass. Add one to start this chart.',
  },
};

export function EmptyChart({ metric }: { metric: ChartMetric }): ReactNode {
  return (
    <EmptyState illustration={<IconBadge icon={ChartLine} size={64} />} {...EMPTY_TEXTS[metric]}>
      <AddWeighInButton />
    </EmptyState>
  );
}

/**
 * Covers errors outside a Canvas. Skia renders a Canvas's children in its own React root, which logs
 * an error and clears the canvas. That root has no `onCaughtError`, so a boundary inside it crashes.
 */
export function ChartFailure({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <Notice
      icon={CircleAlert}
      title="Couldn’t draw the chart"
      message="Your journal is safe."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

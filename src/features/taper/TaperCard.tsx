import ChartNoAxesColumnDecreasing from 'lucide-react-native/icons/chart-no-axes-column-decreasing';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { RingCard } from '../../components/doses/RingCard';
import { useCurrentTaper } from '../../components/doses/useCurrentTaper';
import { useWeightSeries } from '../../database/useJournal';
import { toEpochDay } from '../../domain/dates/epochDay';
import { describeTaper } from '../../domain/taper/describeTaper';
import { compareWithStopWeight, formatStopWeightChange } from '../../domain/taper/stopWeight';
import { isOffGlp1, isPlanInEffect } from '../../domain/taper/taperStatus';
import { useNavigation } from '../../navigation/useNavigation';
import { useFormatter } from '../../services/useFormatter';
import { useToday } from '../../services/useToday';

/** Renders nothing for a cancelled or resumed plan, where the injection counter returns. */
export function TaperCard(): ReactNode {
  const { openModal } = useNavigation();
  const taper = useCurrentTaper();
  const series = useWeightSeries();
  const today = useToday();
  const formatter = useFormatter();
  if (!taper || !isPlanInEffect(taper)) {
    return null;
  }

  const { headline, detail } = describeTaper(taper, today, formatter);
  const startDay = toEpochDay(taper.plan.steps[0].startDate);
  const stopDay = toEpochDay(taper.plan.stopDate);
  const cardProps = {
    title: headline,
    fraction: (today - startDay + 1) / (stopDay - startDay + 1),
    onPress: () => openModal({ name: 'taper' }),
  };
  if (!isOffGlp1(taper)) {
    return <RingCard {...cardProps} icon={ChartNoAxesColumnDecreasing} detail={detail} />;
  }
  const change = compareWithStopWeight(series, stopDay, formatter.unit)?.change;
  return (
    <RingCard
      {...cardProps}
      icon={Sunrise}
      titlePreset="heading"
      detail={change ? formatStopWeightChange(change, formatter) : detail}
    />
  );
}

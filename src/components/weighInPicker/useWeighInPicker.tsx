import { useRecords, useWeightSeries } from '../../database/useJournal';
import {
  listWeighInsOnDay,
  selectNearestWeighIn,
  type SelectedWeighIn,
  type WeighInSelection,
} from '../../domain/compare/weighInSelection';
import type { WeighIn } from '../../domain/records/weighIn';
import type { DayMarking } from '../calendar/DayCell';
import { MonthCalendar } from '../calendar/MonthCalendar';
import { Sheet } from '../sheets/Sheet';
import { useSheet } from '../sheets/SheetHost';
import { Text } from '../Text';
import { ThumbnailStrip } from './ThumbnailStrip';

type PickWeighIn = (
  title: string,
  selected?: SelectedWeighIn,
) => Promise<WeighInSelection | undefined>;

function getDayMarking(dayWeighIns: readonly WeighIn[]): DayMarking | undefined {
  if (dayWeighIns.length === 0) {
    return undefined;
  }
  const hasPhoto = dayWeighIns.some(({ photos }) => photos.length > 0);
  return {
    description: hasPhoto ? 'weigh-in with photo' : 'weigh-in',
    markers: hasPhoto ? [{ shape: 'dot', color: 'primary' }] : [],
    isHighlighted: true,
  };
}

/** Asks for a weigh-in, by one of its photos or by its date. */
export function useWeighInPicker(): PickWeighIn {
  const showSheet = useSheet();
  const weighIns = useRecords('weighIns');
  const { dailyMeans } = useWeightSeries();

  return (title, selected) =>
    showSheet<WeighInSelection>((closeSheet) => (
      <Sheet title={title} onDismiss={closeSheet}>
        <ThumbnailStrip selected={selected} onSelect={closeSheet} />
        <MonthCalendar
          hasFixedHeight
          minDay={dailyMeans[0]?.day}
          maxDay={dailyMeans.at(-1)?.day}
          selectedDay={selected?.day}
          getDayMarking={(day) => getDayMarking(listWeighInsOnDay(weighIns, day))}
          onSelectDay={(day) => closeSheet(selectNearestWeighIn(weighIns, day))}
        />
        <Text preset="caption" color="textMuted" align="center">
          An unshaded day picks the nearest weigh-in.
        </Text>
      </Sheet>
    ));
}

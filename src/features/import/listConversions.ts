import { toEpochDay } from '../../domain/dates/epochDay';
import { getLocalTime, type Timestamp } from '../../domain/dates/timestamp';
import type { Formatter } from '../../domain/format/createFormatter';
import type { ImportPreview } from '../../domain/import/buildImportPreview';
import { appendUnit } from '../../domain/import/cells/parseQuantity';
import type { Mapping } from '../../domain/import/mapping/mapping';
import { getCell } from '../../domain/import/table/table';
import { toMassUnit } from '../../domain/import/vocabulary/unitNames';

/** One value as the file writes it and as the journal will show it. */
export interface Conversion {
  label: string;
  source: string;
  result: string;
}

function listTimeConversions(
  cells: { date: string; time: string },
  { timestamp, isDateOnly }: { timestamp: Timestamp; isDateOnly?: boolean },
  formatter: Formatter,
): Conversion[] {
  const dateText = formatter.formatDateWithYear(toEpochDay(timestamp));
  const timeText = formatter.formatTime(getLocalTime(timestamp));
  const dateConversion = { label: 'Date', source: cells.date, result: dateText };
  if (isDateOnly) {
    return [dateConversion];
  }
  return cells.time === ''
    ? [{ ...dateConversion, result: `${dateText}, ${timeText}` }]
    : [dateConversion, { label: 'Time', source: cells.time, result: timeText }];
}

function listWeighInConversions(
  { columns, unit }: Mapping,
  { row, record }: NonNullable<ImportPreview['weighInExample']>,
  formatter: Formatter,
): Conversion[] {
  const { measuredAt, isDateOnly, weightKg, bodyFatPct, leanKg } = record;
  const conversions = listTimeConversions(
    { date: getCell(row, columns.date), time: getCell(row, columns.time) },
    { timestamp: measuredAt, isDateOnly },
    formatter,
  );
  conversions.push({
    label: 'Weight',
    source: appendUnit(getCell(row, columns.weight), getCell(row, columns.unit) || unit),
    result: formatter.formatWeight(weightKg),
  });
  if (bodyFatPct !== undefined) {
    conversions.push({
      label: 'Body fat',
      source: appendUnit(getCell(row, columns.bodyFat), toMassUnit(columns.bodyFat?.unit)),
      result: `${formatter.formatDecimal(bodyFatPct, 1)}%`,
    });
  }
  if (leanKg !== undefined) {
    conversions.push({
      label: 'Lean mass',
      source: appendUnit(getCell(row, columns.leanMass), columns.leanMass?.unit),
      result: formatter.formatWeight(leanKg),
    });
  }
  return conversions;
}

/** Describes the file's first weigh-in and first injection. Empty if it has neither. */
export function listConversions(
  mapping: Mapping,
  { weighInExample, injectionExample }: ImportPreview,
  formatter: Formatter,
): Conversion[] {
  const weighInConversions =
    weighInExample && listWeighInConversions(mapping, weighInExample, formatter);
  if (!injectionExample) {
    return weighInConversions ?? [];
  }

  const { date, time, injectionDate, injectionTime, drug, dose } = mapping.columns;
  const { row, record } = injectionExample;
  const timeConversions = listTimeConversions(
    { date: getCell(row, injectionDate ?? date), time: getCell(row, injectionTime ?? time) },
    { timestamp: record.injectedAt, isDateOnly: record.isDateOnly },
    formatter,
  );
  return (weighInConversions ?? timeConversions).concat({
    label: 'Shot',
    source: `${getCell(row, drug)} ${getCell(row, dose)}`.trim(),
    result: `${record.drug} ${formatter.formatDose(record.doseMg)}`,
  });
}

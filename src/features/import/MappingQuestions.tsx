import { useMemo, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/form/FieldError';
import type { Form } from '../../components/form/useForm';
import { SegmentedControl, type Option } from '../../components/SegmentedControl';
import { useOptionPicker } from '../../components/sheets/useOptionPicker';
import { Text } from '../../components/Text';
import { WEIGHT_UNIT_OPTIONS } from '../../domain/forms/weightInput';
import { DATE_ORDERS, parseDate } from '../../domain/import/cells/parseDate';
import { getRemainderPounds, STONE_NOTATIONS } from '../../domain/import/cells/parseDottedStones';
import { assignColumn } from '../../domain/import/mapping/inferMapping';
import type { Mapping } from '../../domain/import/mapping/mapping';
import {
  findAmbiguousDate,
  findAmbiguousStones,
  findWeightWithoutUnit,
  listProfileNames,
} from '../../domain/import/mapping/validateMapping';
import type { Table } from '../../domain/import/table/table';
import type { MassUnit } from '../../domain/import/vocabulary/unitNames';
import { roundToDecimals } from '../../domain/math';
import { useFormatter } from '../../services/useFormatter';
import { listColumnOptions, NO_COLUMN_OPTION } from './columnOptions';

const MAX_SEGMENT_COUNT = 3;
const MAX_SEGMENTS_LENGTH = 26;
const MAX_PROFILE_COUNT = 50;
/** Offered only for a column whose title states them. */
const UNCOMMON_UNIT_OPTIONS: readonly Option<MassUnit>[] = [
  { value: 'g', label: 'Grams' },
  { value: 'oz', label: 'Ounces' },
  { value: 'st+lb', label: 'Stones and pounds' },
];

export interface MappingFormProps {
  table: Table;
  form: Form<Mapping>;
}

interface QuestionCardProps<Value> {
  question: string;
  options: readonly (Option<Value> & { description?: string })[];
  value: Value | undefined;
  error?: string;
  onChange: (value: Value) => void;
}

function fitsInSegments(options: readonly Option<unknown>[]): boolean {
  const textLength = options.reduce((length, { label }) => length + label.length, 0);
  return (
    options.length > 1 && options.length <= MAX_SEGMENT_COUNT && textLength <= MAX_SEGMENTS_LENGTH
  );
}

function QuestionCard<Value>({
  question,
  options,
  value,
  error,
  onChange,
}: QuestionCardProps<Value>): ReactNode {
  const pickOption = useOptionPicker();
  const selectedLabel = options.find((option) => option.value === value)?.label;

  async function chooseOption(): Promise<void> {
    const answer = await pickOption({ title: question, options, selectedValue: value });
    if (answer !== undefined) {
      onChange(answer);
    }
  }

  return (
    <Card>
      <Text preset="bodyStrong">{question}</Text>
      {fitsInSegments(options) ? (
        <SegmentedControl label={question} options={options} value={value} onChange={onChange} />
      ) : (
        <Button label={selectedLabel ?? 'Choose'} variant="neutral" onPress={chooseOption} />
      )}
      <FieldError message={error} />
    </Card>
  );
}

export function WeightColumnQuestion({ table, form }: MappingFormProps): ReactNode {
  const { columns, isWeightUndecided } = form.values;
  const allOptions = useMemo(() => listColumnOptions(table), [table]);
  const options = allOptions.filter(({ value }) => value !== columns.date?.index);
  return (
    <QuestionCard
      question="Which column is your weight?"
      options={columns.drug ? [...options, NO_COLUMN_OPTION] : options}
      value={isWeightUndecided ? undefined : (columns.weight?.index ?? NO_COLUMN_OPTION.value)}
      error={form.getFieldProps('columns').error}
      onChange={(index) =>
        form.updateValues(assignColumn(table, form.values, 'weight', table.columns[index]))
      }
    />
  );
}

export function UnitQuestion({ table, form }: MappingFormProps): ReactNode {
  const { columns } = form.values;
  const example = useMemo(() => findWeightWithoutUnit(table, columns), [columns, table]);
  if (example === undefined) {
    return null;
  }
  const statedOptions = UNCOMMON_UNIT_OPTIONS.filter(({ value }) => value === columns.weight?.unit);
  return (
    <QuestionCard
      question={`What unit is “${example}” in?`}
      options={[...WEIGHT_UNIT_OPTIONS, ...statedOptions]}
      {...form.getFieldProps('unit')}
    />
  );
}

export function StoneNotationQuestion({ table, form }: MappingFormProps): ReactNode {
  const { formatNumber } = useFormatter();
  const example = useMemo(() => findAmbiguousStones(table, form.values), [form.values, table]);
  if (example === undefined) {
    return null;
  }
  const options = STONE_NOTATIONS.map((value) => {
    const pounds = roundToDecimals(getRemainderPounds(example, value), 1);
    return { value, label: `${example.stones} st ${formatNumber(pounds)} lb` };
  });
  return (
    <QuestionCard
      question={`Which weight is “${example.stones}.${example.decimals}”?`}
      options={options}
      {...form.getFieldProps('stoneNotation')}
    />
  );
}

export function DateOrderQuestion({ table, form }: MappingFormProps): ReactNode {
  const { formatDateWithYear } = useFormatter();
  const { columns } = form.values;
  const example = useMemo(() => findAmbiguousDate(table, columns), [columns, table]);
  if (example === undefined) {
    return null;
  }
  const options = DATE_ORDERS.flatMap((value) => {
    const date = parseDate(example, value);
    return date ? { value, label: formatDateWithYear(date.day) } : [];
  });
  return (
    <QuestionCard
      question={`Which date is “${example}”?`}
      options={options}
      {...form.getFieldProps('dateOrder')}
    />
  );
}

export function ProfileQuestion({ table, form }: MappingFormProps): ReactNode {
  const { columns } = form.values;
  const names = useMemo(() => listProfileNames(table, columns), [columns, table]);
  if (names.length < 2) {
    return null;
  }
  return (
    <QuestionCard
      question="Which entries are yours?"
      options={names
        .slice(0, MAX_PROFILE_COUNT)
        .map((value) => ({ value, label: value || 'No name' }))}
      {...form.getFieldProps('profileName')}
    />
  );
}

import type { ReactNode } from 'react';
import { RowError } from '../../components/doses/RowFooter';
import { DateRow } from '../../components/form/DateRow';
import type { FieldProps } from '../../components/form/useForm';
import { toEpochDay, type LocalDate } from '../../domain/dates/epochDay';

interface PlanDateRowProps extends FieldProps<LocalDate | undefined> {
  title: string;
  /** The preceding date in the plan. The calendar opens there while `value` is undefined. */
  previousDate: LocalDate | undefined;
}

export function PlanDateRow({ previousDate, error, ...rowProps }: PlanDateRowProps): ReactNode {
  const initialDay = previousDate === undefined ? undefined : toEpochDay(previousDate);
  return (
    <>
      <DateRow tone="dose" initialDay={initialDay} {...rowProps} />
      <RowError message={error} />
    </>
  );
}

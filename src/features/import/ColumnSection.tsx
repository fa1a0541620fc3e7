import type { ReactNode } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useOptionPicker } from '../../components/sheets/useOptionPicker';
import { abbreviateCell } from '../../domain/import/cells/cellText';
import { assignColumn } from '../../domain/import/mapping/inferMapping';
import type { Column } from '../../domain/import/table/columns';
import { sampleColumn, type Table } from '../../domain/import/table/table';
import type { MappingFormProps } from './MappingQuestions';

const NO_COLUMN_INDEX = -1;
const MAX_EXAMPLE_COUNT = 3;
const MAX_EXAMPLES_LENGTH = 28;

const FIELD_LABELS = {
  date: 'Date',
  time: 'Time',
  weight: 'Weight',
  bodyFat: 'Body fat',
  leanMass: 'Lean mass',
  note: 'Note',
  profile: 'Person',
  drug: 'Medication',
  dose: 'Dose',
  site: 'Site',
  injectionDate: 'Shot date',
  injectionTime: 'Shot time',
  injectionNote: 'Shot note',
};

type EditableField = keyof typeof FIELD_LABELS;

interface ColumnSectionProps extends MappingFormProps {
  title: string;
  fields: readonly EditableField[];
}

/** Returns as many of the column's first values as fit on one line. */
function formatExamples(table: Table, column: Column): string {
  const [first = 'Empty', ...others] = [...new Set(sampleColumn(table, column))]
    .slice(0, MAX_EXAMPLE_COUNT)
    .map(abbreviateCell);
  return others.reduce(
    (text, cell) => (text.length + cell.length <= MAX_EXAMPLES_LENGTH ? `${text} · ${cell}` : text),
    first,
  );
}

export function ColumnSection({ title, fields, table, form }: ColumnSectionProps): ReactNode {
  const pickOption = useOptionPicker();
  const { columns } = form.values;

  async function chooseColumn(field: EditableField): Promise<void> {
    const columnOptions = table.columns.map((column) => ({
      value: column.index,
      label: column.title,
      description: formatExamples(table, column),
    }));
    const index = await pickOption({
      title: `${FIELD_LABELS[field]} column`,
      options: [
        ...(field === 'date' ? [] : [{ value: NO_COLUMN_INDEX, label: 'None' }]),
        ...columnOptions,
      ],
      selectedValue: columns[field]?.index ?? NO_COLUMN_INDEX,
    });
    if (index !== undefined && index !== columns[field]?.index) {
      form.updateValues(assignColumn(table, form.values, field, table.columns[index]));
    }
  }

  return (
    <Section title={title}>
      <ListGroup>
        {fields.map((field) => (
          <ListRow
            key={field}
            title={FIELD_LABELS[field]}
            value={
              columns[field]?.title ?? (field === 'weight' && !columns.drug ? 'Choose' : 'None')
            }
            subtitle={columns[field] && formatExamples(table, columns[field])}
            onPress={() => chooseColumn(field)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

import type { ReactNode } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useOptionPicker } from '../../components/sheets/useOptionPicker';
import { assignColumn } from '../../domain/import/mapping/inferMapping';
import { formatExamples, listColumnOptions, NO_COLUMN_OPTION } from './columnOptions';
import type { MappingFormProps } from './MappingQuestions';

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

export function ColumnSection({ title, fields, table, form }: ColumnSectionProps): ReactNode {
  const pickOption = useOptionPicker();
  const { columns } = form.values;

  async function chooseColumn(field: EditableField): Promise<void> {
    const index = await pickOption({
      title: `${FIELD_LABELS[field]} column`,
      options: [...(field === 'date' ? [] : [NO_COLUMN_OPTION]), ...listColumnOptions(table)],
      selectedValue: columns[field]?.index ?? NO_COLUMN_OPTION.value,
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
            value={columns[field]?.title ?? 'None'}
            subtitle={columns[field] && formatExamples(table, columns[field])}
            onPress={() => chooseColumn(field)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

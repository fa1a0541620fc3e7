import { useMemo, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/form/FieldError';
import { useForm } from '../../components/form/useForm';
import { Screen } from '../../components/Screen';
import { ScreenHeading } from '../../components/ScreenHeading';
import { useProfile } from '../../database/useJournal';
import type { Mapping } from '../../domain/import/mapping/mapping';
import { validateMapping } from '../../domain/import/mapping/validateMapping';
import { ColumnSection } from './ColumnSection';
import {
  DateOrderQuestion,
  ProfileQuestion,
  StoneNotationQuestion,
  UnitQuestion,
  WeightColumnQuestion,
} from './MappingQuestions';
import { StepHeader } from './StepHeader';
import type { LoadedFile } from './useFileImport';

const WEIGH_IN_FIELDS = [
  'date',
  'weight',
  'time',
  'bodyFat',
  'leanMass',
  'note',
  'profile',
] as const;
const INJECTION_FIELDS = [
  'drug',
  'dose',
  'site',
  'injectionDate',
  'injectionTime',
  'injectionNote',
] as const;

interface MappingStepProps {
  file: LoadedFile;
  onSubmit: (mapping: Mapping) => Promise<void>;
  onBack: () => void;
}

export function MappingStep({ file, onSubmit, onBack }: MappingStepProps): ReactNode {
  const { table, mapping, fileName } = file;
  const { glp1Mode } = useProfile();
  const initialErrors = useMemo(() => validateMapping(table, mapping), [mapping, table]);
  const form = useForm({
    initialValues: mapping,
    validateValues: (values) => validateMapping(table, values),
    onSubmit,
  });
  const asksForWeight = Boolean(initialErrors.columns ?? form.getFieldProps('columns').error);
  const footerError = form.hasErrors ? 'Answer the questions first.' : undefined;

  return (
    <Screen
      header={<StepHeader onBack={onBack} />}
      footer={
        <>
          <FieldError align="center" message={footerError} />
          <Button label="Preview" isBusy={form.isSubmitting} onPress={form.submitForm} />
        </>
      }
    >
      <ScreenHeading
        overline={fileName}
        title={Object.keys(initialErrors).length > 0 ? 'A quick check' : 'How to read it'}
      />
      {asksForWeight && <WeightColumnQuestion table={table} form={form} />}
      <ProfileQuestion table={table} form={form} />
      <UnitQuestion table={table} form={form} />
      <StoneNotationQuestion table={table} form={form} />
      <DateOrderQuestion table={table} form={form} />
      <ColumnSection title="Columns" fields={WEIGH_IN_FIELDS} table={table} form={form} />
      {(glp1Mode || mapping.columns.drug !== undefined) && (
        <ColumnSection title="Shot columns" fields={INJECTION_FIELDS} table={table} form={form} />
      )}
    </Screen>
  );
}

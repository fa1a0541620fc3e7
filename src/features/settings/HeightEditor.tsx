import type { ReactNode } from 'react';
import { EditorScreen } from '../../components/form/EditorScreen';
import { LowGoalNotice } from '../../components/form/LowGoalNotice';
import { MeasurementField } from '../../components/form/MeasurementField';
import { useEditorWrite } from '../../components/form/useEditorWrite';
import { useForm } from '../../components/form/useForm';
import { updateProfile } from '../../database/operations/profileOperations';
import { useProfile } from '../../database/useJournal';
import {
  createHeightInput,
  getHeightInputUnits,
  parseHeightInput,
  validateHeightInput,
} from '../../domain/forms/heightInput';
import { areInputsEqual } from '../../domain/forms/measurementInput';
import { useFormatter } from '../../services/useFormatter';

export function HeightEditor(): ReactNode {
  const { unit, goalKg, heightCm } = useProfile();
  const formatter = useFormatter();
  const writeAndClose = useEditorWrite();
  const initialHeight = createHeightInput(heightCm, formatter);
  const form = useForm({
    initialValues: { height: initialHeight },
    validateValues: ({ height }) => ({ height: validateHeightInput(height, formatter) }),
    onSubmit: ({ height }) => {
      const changes = areInputsEqual(height, initialHeight)
        ? {}
        : { heightCm: parseHeightInput(height, unit) };
      return writeAndClose((transaction) => updateProfile(transaction, changes), 'Height saved');
    },
  });

  return (
    <EditorScreen title="Height" form={form}>
      <MeasurementField
        label="Height"
        hint="Optional. Used only to check that a goal is in a healthy range."
        units={getHeightInputUnits(unit)}
        {...form.getFieldProps('height')}
      />
      <LowGoalNotice goalKg={goalKg} heightCm={parseHeightInput(form.values.height, unit)} />
    </EditorScreen>
  );
}

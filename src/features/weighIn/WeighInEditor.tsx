import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { DateTimeField } from '../../components/form/DateTimeField';
import { EditorScreen } from '../../components/form/EditorScreen';
import { NoteField } from '../../components/form/NoteField';
import type { ModalProps } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { BodyCompositionFields } from './BodyCompositionFields';
import { PhotoField } from './PhotoField';
import { TagField } from './TagField';
import { useWeighInEditor } from './useWeighInEditor';
import { WeightStepper } from './WeightStepper';

export function WeighInEditor({ weighInId }: ModalProps<'weighInEditor'>): ReactNode {
  const { form, deletion } = useWeighInEditor(weighInId);
  const isNew = deletion === undefined;

  return (
    <EditorScreen title={isNew ? 'New weigh-in' : 'Edit weigh-in'} form={form} deletion={deletion}>
      <Card style={styles.weightCard}>
        <WeightStepper autoFocus={isNew} {...form.getFieldProps('weight')} />
        <DateTimeField {...form.getFieldProps('dateTime')} />
      </Card>
      <PhotoField day={form.values.dateTime.day} {...form.getFieldProps('photos')} />
      <TagField {...form.getFieldProps('tagIds')} />
      <NoteField {...form.getFieldProps('note')} />
      <BodyCompositionFields
        bodyFat={form.getFieldProps('bodyFat')}
        leanMass={form.getFieldProps('leanMass')}
      />
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  weightCard: { gap: SPACING.xs, paddingBottom: SPACING.md },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { NumberRadioGroup } from '../../components/doses/NumberRadioGroup';
import { Field } from '../../components/form/Field';
import { NoteField } from '../../components/form/NoteField';
import { SegmentedControl, type Option } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { MAX_HUNGER, type TaperCheckIn } from '../../domain/records/taperCheckIn';
import { useFormatter } from '../../services/useFormatter';
import { useToday } from '../../services/useToday';
import { SPACING } from '../../theme/tokens';
import { ScaleLabels } from './ScaleLabels';
import type { CheckInForm } from './useCheckInForm';

const HUNGER_OPTIONS = Array.from({ length: MAX_HUNGER }, (_, index) => ({
  value: index + 1,
  label: `Hunger ${index + 1} of ${MAX_HUNGER}`,
}));

const STABILITY_OPTIONS: Option<TaperCheckIn['stability']>[] = [
  { value: 'down', label: 'Down' },
  { value: 'stable', label: 'Stable' },
  { value: 'up', label: 'Up' },
];

export function CheckInCard({ form }: { form: CheckInForm }): ReactNode {
  const { values, errors, updateValues } = form;
  const { formatLongDate } = useFormatter();
  const dayText = values.day === useToday() ? 'today' : formatLongDate(values.day);

  return (
    <Card>
      <Text role="heading" preset="heading" style={styles.title}>
        How was {dayText}?
      </Text>
      <Field label="Hunger" error={errors.hunger}>
        <View style={styles.control}>
          <NumberRadioGroup
            label="Hunger"
            shape="circle"
            options={HUNGER_OPTIONS}
            value={values.hunger}
            onSelect={(hunger) => updateValues({ hunger })}
          />
          <ScaleLabels startLabel="Barely hungry" endLabel="Very hungry" />
        </View>
      </Field>
      <Field label="Weight" error={errors.stability}>
        <View style={styles.control}>
          <SegmentedControl
            label="Weight"
            options={STABILITY_OPTIONS}
            value={values.stability}
            onChange={(stability) => updateValues({ stability })}
          />
        </View>
      </Field>
      <NoteField value={values.note} onChange={(note) => updateValues({ note })} />
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: -SPACING.sm },
  control: { flex: 1, gap: SPACING.sm },
});

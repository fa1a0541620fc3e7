import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DrugRow } from '../../components/doses/DrugRow';
import { IntervalField } from '../../components/doses/IntervalField';
import { DateTimeField } from '../../components/form/DateTimeField';
import { EditorScreen } from '../../components/form/EditorScreen';
import { NoteField } from '../../components/form/NoteField';
import { ListGroup } from '../../components/ListGroup';
import { Text } from '../../components/Text';
import type { ModalProps } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { DoseField } from './DoseField';
import { SiteField } from './SiteField';
import { useInjectionEditor } from './useInjectionEditor';

export function InjectionEditor(route: ModalProps<'injectionEditor'>): ReactNode {
  const styles = useStyles();
  const { form, initialInjection, intervalField, deletion } = useInjectionEditor(route);

  /** Neither a dose nor an interval of one drug applies to another. */
  function switchDrug(drug: string): void {
    const hasDrug = form.values.drug !== '';
    form.updateValues(hasDrug ? { drug, dose: '', typedInterval: undefined } : { drug });
  }

  return (
    <EditorScreen
      title={deletion ? 'Edit shot' : 'Log shot'}
      tone="dose"
      form={form}
      deletion={deletion}
    >
      <ListGroup>
        <DrugRow {...form.getFieldProps('drug')} onPick={switchDrug} />
        <View style={styles.dateTimeRow}>
          <Text>When</Text>
          <View style={styles.dateTimeField}>
            <DateTimeField tone="dose" {...form.getFieldProps('dateTime')} />
          </View>
        </View>
      </ListGroup>
      <DoseField drug={form.values.drug} {...form.getFieldProps('dose')} />
      {intervalField && (
        <IntervalField
          hint="Your schedule from now on. It sets the date of your next shot."
          {...intervalField}
        />
      )}
      <SiteField initialInjection={initialInjection} {...form.getFieldProps('site')} />
      <NoteField {...form.getFieldProps('note')} />
    </EditorScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dateTimeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  dateTimeField: { maxWidth: '100%' },
}));

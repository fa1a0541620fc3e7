import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DateRow } from '../../components/form/DateRow';
import { EditorScreen } from '../../components/form/EditorScreen';
import { FieldError } from '../../components/form/FieldError';
import { TextField } from '../../components/form/TextField';
import { ListGroup } from '../../components/ListGroup';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { toEpochDay, toLocalDate } from '../../domain/dates/epochDay';
import type { ModalProps } from '../../navigation/routes';
import { useToday } from '../../services/useToday';
import { useChapterEditor } from './useChapterEditor';

const MAX_TITLE_LENGTH = 60;

export function ChapterEditor(route: ModalProps<'chapterEditor'>): ReactNode {
  const today = useToday();
  const { form, deletion } = useChapterEditor(route);
  const { error: rangeError, ...startDate } = form.getFieldProps('startDate');
  const endDate = form.getFieldProps('endDate');
  const isNew = deletion === undefined;

  return (
    <EditorScreen title={isNew ? 'New chapter' : 'Edit chapter'} form={form} deletion={deletion}>
      <TextField
        label="Title"
        preset="heading"
        placeholder="Add a title"
        autoFocus={isNew}
        maxLength={MAX_TITLE_LENGTH}
        {...form.getFieldProps('title')}
      />
      <Section title="Dates">
        <ListGroup>
          <DateRow title="Starts" maxDay={today} {...startDate} />
          <SwitchRow
            title="Ongoing"
            subtitle="Until you start the next chapter"
            isOn={endDate.value === undefined}
            onToggle={(isOngoing) => endDate.onChange(isOngoing ? undefined : toLocalDate(today))}
          />
          {endDate.value !== undefined && (
            <DateRow
              title="Ends"
              value={endDate.value}
              minDay={toEpochDay(startDate.value)}
              onChange={endDate.onChange}
            />
          )}
        </ListGroup>
        <FieldError message={rangeError} />
      </Section>
      <TextField
        multiline
        label="Reflection"
        preset="reflection"
        placeholder="What would you like to remember about this chapter?"
        autoFocus={route.focusesReflection}
        style={styles.reflection}
        {...form.getFieldProps('reflection')}
      />
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  reflection: { minHeight: 180 },
});

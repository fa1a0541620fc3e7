import type { ReactNode } from 'react';
import { EditorScreen } from '../../components/form/EditorScreen';
import { TextField } from '../../components/form/TextField';
import { useEditedRecord } from '../../components/form/useEditedRecord';
import { useEditorWrite } from '../../components/form/useEditorWrite';
import { useForm } from '../../components/form/useForm';
import { deleteTag, saveTag } from '../../database/operations/tagOperations';
import { useRecords } from '../../database/useJournal';
import { findTagByLabel, TAG_CATEGORY_LABELS } from '../../domain/tags/tagRules';
import type { ModalProps } from '../../navigation/routes';

const MAX_LABEL_LENGTH = 30;

export function TagEditor({ category, tagId }: ModalProps<'tagEditor'>): ReactNode {
  const tags = useRecords('tags');
  const writeAndClose = useEditorWrite();
  const { recordId, storedRecord } = useEditedRecord('tags', tagId);
  const noun = category === 'glp1' ? 'symptom' : 'tag';

  function validateLabel(label: string): string | undefined {
    if (label.trim() === '') {
      return `Give the ${noun} a name.`;
    }
    const duplicate = findTagByLabel(tags, { category, label });
    const restoresArchivedTag = !storedRecord && duplicate?.isArchived;
    if (!duplicate || duplicate.id === recordId || restoresArchivedTag) {
      return undefined;
    }
    return duplicate.isArchived
      ? `A deleted ${noun} is called “${duplicate.label}”. Add it as a new one to bring it back.`
      : `You already have “${duplicate.label}”.`;
  }

  const form = useForm({
    initialValues: { label: storedRecord?.label ?? '' },
    validateValues: ({ label }) => ({ label: validateLabel(label) }),
    onSubmit: ({ label }) => {
      const draft = { id: recordId, category, label: label.trim() };
      return writeAndClose((transaction) => saveTag(transaction, draft), `“${draft.label}” saved`);
    },
  });
  const deletion = storedRecord && {
    noun,
    message: 'It won’t be offered again. Entries that already have it keep it.',
    onConfirm: () =>
      writeAndClose(
        (transaction) => deleteTag(transaction, storedRecord),
        `“${storedRecord.label}” deleted`,
      ),
  };

  return (
    <EditorScreen
      title={`${storedRecord ? 'Edit' : 'New'} ${noun}`}
      form={form}
      deletion={deletion}
    >
      <TextField
        autoFocus
        label="Name"
        hint={`Listed under ${TAG_CATEGORY_LABELS[category]}.`}
        maxLength={MAX_LABEL_LENGTH}
        onSubmitEditing={form.submitForm}
        {...form.getFieldProps('label')}
      />
    </EditorScreen>
  );
}

import type { Deletion } from '../../components/form/EditorScreen';
import { useEditedRecord } from '../../components/form/useEditedRecord';
import { useEditorWrite } from '../../components/form/useEditorWrite';
import { useForm, type Form } from '../../components/form/useForm';
import { deleteChapter, saveChapter } from '../../database/operations/chapterOperations';
import { useRecords } from '../../database/useJournal';
import { findConflictingChapter, type ChapterDraft } from '../../domain/chapters/planChapterSave';
import { toLocalDate } from '../../domain/dates/epochDay';
import type { Chapter } from '../../domain/records/chapter';
import type { ModalProps } from '../../navigation/routes';
import { useToday } from '../../services/useToday';

interface ChapterEditorState {
  form: Form<ChapterDraft>;
  /** Undefined for a new chapter. */
  deletion: Deletion | undefined;
}

function validateRange(chapters: readonly Chapter[], draft: ChapterDraft): string | undefined {
  if (draft.endDate !== undefined && draft.endDate < draft.startDate) {
    return 'A chapter can’t end before it starts.';
  }
  const conflictingChapter = findConflictingChapter(chapters, draft);
  return (
    conflictingChapter &&
    `These dates overlap “${conflictingChapter.title}”. Choose others, or shorten that chapter first.`
  );
}

export function useChapterEditor({
  chapterId,
  initialRange,
}: ModalProps<'chapterEditor'>): ChapterEditorState {
  const today = useToday();
  const chapters = useRecords('chapters');
  const writeAndClose = useEditorWrite();
  const { recordId, storedRecord } = useEditedRecord('chapters', chapterId);

  const form = useForm<ChapterDraft>({
    initialValues: storedRecord ?? {
      id: recordId,
      title: '',
      startDate: toLocalDate(initialRange?.startDay ?? today),
      endDate: initialRange && toLocalDate(initialRange.endDay),
      reflection: '',
    },
    validateValues: (values) => ({
      title: values.title.trim() === '' ? 'Give the chapter a title.' : undefined,
      startDate: validateRange(chapters, values),
    }),
    onSubmit: (values) => {
      const draft = { ...values, title: values.title.trim(), reflection: values.reflection.trim() };
      return writeAndClose((transaction) => saveChapter(transaction, draft), 'Chapter saved');
    },
  });

  return {
    form,
    deletion: storedRecord && {
      noun: 'chapter',
      message: 'Its title and reflection are deleted. Its weigh-ins stay on your Timeline.',
      onConfirm: () =>
        writeAndClose((transaction) => deleteChapter(transaction, recordId), 'Chapter deleted'),
    },
  };
}

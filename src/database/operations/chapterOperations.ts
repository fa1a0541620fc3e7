import { planChapterSave, type ChapterDraft } from '../../domain/chapters/planChapterSave';
import type { Transaction } from '../createTransaction';

export async function saveChapter(transaction: Transaction, draft: ChapterDraft): Promise<void> {
  const changes = planChapterSave(transaction.getJournal(), draft, transaction);
  await transaction.deleteRecords('chapters', changes.deletedIds);
  await transaction.upsertRecords('chapters', changes.upsertedRecords);
}

/** The chapter's weigh-ins are kept. */
export async function deleteChapter(transaction: Transaction, chapterId: string): Promise<void> {
  await transaction.deleteRecords('chapters', [chapterId]);
}

import type { CoachRecords } from './coachRecords';
import { listNotes, type DatedNote } from './listNotes';

const MAX_EXCERPT_COUNT = 3;
const MAX_EXCERPT_LENGTH = 150;

interface NoteExcerpts {
  /** The latest notes, oldest first. */
  excerpts: DatedNote[];
  omittedCount: number;
}

/** Counts code points, so that it never splits a surrogate pair. */
function truncateText(text: string): string {
  const characters = [...text.trim().replace(/\s+/g, ' ')];
  const excerpt = characters.slice(0, MAX_EXCERPT_LENGTH).join('');
  return characters.length > MAX_EXCERPT_LENGTH ? `${excerpt.replace(/ \S*$/, '')}…` : excerpt;
}

export function buildNoteExcerpts(records: CoachRecords): NoteExcerpts {
  const notes = listNotes(records);
  const excerpts = notes
    .slice(-MAX_EXCERPT_COUNT)
    .map(({ day, text }) => ({ day, text: truncateText(text) }));
  return { excerpts, omittedCount: notes.length - excerpts.length };
}

import type { SideEffectLog } from '../records/sideEffectLog';
import type { Tag } from '../records/tag';
import { BUILT_IN_TAGS } from '../tags/builtInTags';
import { selectTagsByIds } from '../tags/tagRules';

const SEVERITY_LABELS = ['None', 'Mild', 'Moderate', 'Severe'];
const BUILT_IN_TAG_IDS = BUILT_IN_TAGS.map(({ id }) => id);

export const SEVERITY_OPTIONS = SEVERITY_LABELS.map((label, value) => ({ value, label }));

export type LoggedSymptoms = SideEffectLog['symptoms'];

export function formatSeverity(severity: number | undefined): string {
  return SEVERITY_OPTIONS.find(({ value }) => value === severity)?.label ?? 'Not logged';
}

/** Returns the `glp1` tags, archived ones too: the built-in ones in their order, then the rest. */
export function listSymptomTags(tags: readonly Tag[]): Tag[] {
  const symptomTags = tags.filter(({ category }) => category === 'glp1');
  return [...new Set([...selectTagsByIds(symptomTags, BUILT_IN_TAG_IDS), ...symptomTags])];
}

/** Returns undefined for a symptom that was not logged, which differs from severity 0. */
export function getSeverity(symptoms: LoggedSymptoms, tagId: string): number | undefined {
  return symptoms.find(({ key }) => key === tagId)?.severity;
}

/** An undefined `severity` removes the symptom. */
export function replaceSeverity(
  symptoms: LoggedSymptoms,
  tagId: string,
  severity: number | undefined,
): LoggedSymptoms {
  const otherSymptoms = symptoms.filter(({ key }) => key !== tagId);
  return severity === undefined ? otherSymptoms : [...otherSymptoms, { key: tagId, severity }];
}

/** Returns lines such as `Nausea: moderate`, most severe first. */
export function describeSymptoms(symptoms: LoggedSymptoms, tags: readonly Tag[]): string[] {
  const sortedKeys = [...symptoms]
    .sort((first, second) => second.severity - first.severity)
    .map(({ key }) => key);
  return selectTagsByIds(tags, sortedKeys).map(
    ({ id, label }) => `${label}: ${formatSeverity(getSeverity(symptoms, id)).toLowerCase()}`,
  );
}

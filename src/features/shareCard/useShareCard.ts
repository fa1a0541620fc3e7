import { useMemo, useState } from 'react';
import { usePhotoState } from '../../components/photos/PhotoStateProvider';
import { useRecapSource } from '../../components/useRecapSource';
import { buildCardContent, DEFAULT_CARD_OPTIONS } from '../../domain/shareCard/buildCardContent';
import type {
  CardContent,
  CardOptions,
  CardSource,
  CardSubject,
} from '../../domain/shareCard/cardTypes';
import type { SubjectSummary } from '../../domain/shareCard/SubjectSummary';
import { summarizeSubject } from '../../domain/shareCard/summarizeSubject';
import { useFormatter } from '../../services/useFormatter';
import { useMilestones } from './useMilestones';

export interface ShareCard {
  source: CardSource;
  subject: CardSubject;
  summary: SubjectSummary;
  options: CardOptions;
  content: CardContent;
  setSubject: (subject: CardSubject) => void;
  updateOptions: (changes: Partial<CardOptions>) => void;
}

function useCardSource(): CardSource {
  const recapSource = useRecapSource();
  const milestones = useMilestones();
  const { isPhotoMissing } = usePhotoState();
  return useMemo(
    () => ({ ...recapSource, milestones, isPhotoMissing }),
    [isPhotoMissing, milestones, recapSource],
  );
}

function selectLatestWeighIn({ weighIns }: CardSource): CardSubject | undefined {
  const weighIn = weighIns.at(-1);
  return weighIn && { kind: 'weighIn', selection: { weighInId: weighIn.id } };
}

/** Returns undefined when the subject's records do not exist. */
export function useShareCard(initialSubject: CardSubject | undefined): ShareCard | undefined {
  const source = useCardSource();
  const formatter = useFormatter();
  const [subject, setSubject] = useState(initialSubject ?? selectLatestWeighIn(source));
  const [options, setOptions] = useState(DEFAULT_CARD_OPTIONS);
  const summary = useMemo(
    () => subject && summarizeSubject(subject, source, formatter),
    [formatter, source, subject],
  );
  if (!subject || !summary) {
    return undefined;
  }
  return {
    source,
    subject,
    summary,
    options,
    content: buildCardContent(summary, options, source, formatter),
    setSubject,
    updateOptions: (changes) => setOptions({ ...options, ...changes }),
  };
}

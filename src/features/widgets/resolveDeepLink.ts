import type { Profile } from '../../domain/records/profile';
import type { ModalRoute } from '../../navigation/routes';

/** Returns undefined for an unknown `url`, and for a medication editor while GLP-1 mode is off. */
export function resolveDeepLink(
  url: string,
  { glp1Mode }: Pick<Profile, 'glp1Mode'>,
): ModalRoute | undefined {
  switch (url) {
    case 'weightjournal://weigh-in':
      return { name: 'weighInEditor' };
    case 'weightjournal://injection':
      return glp1Mode ? { name: 'injectionEditor' } : undefined;
    case 'weightjournal://taper-check-in':
      return glp1Mode ? { name: 'taperCheckInEditor' } : undefined;
    default:
      return undefined;
  }
}

import { useDoseHistory } from '../../database/useVisibleRecords';
import { getCurrentTaper, type CurrentTaper } from '../../domain/taper/taperStatus';
import { useToday } from '../../services/useToday';

/** Returns undefined without a plan, and while GLP-1 mode is off. */
export function useCurrentTaper(): CurrentTaper | undefined {
  return getCurrentTaper(useDoseHistory(), useToday());
}

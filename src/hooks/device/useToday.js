import { getLocalDay } from '@waydesk/domain';
import { useNow } from './useNow';

/** Returns the phone's calendar day as YYYY-MM-DD. It changes at midnight while a screen stays open. */
export function useToday() {
  return getLocalDay(useNow());
}

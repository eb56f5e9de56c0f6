import { useFacility } from '@/context/FacilityContext';
import { useServices } from '@/context/ServicesContext';
import { useUserData } from '@/context/UserDataContext';
import { formatTimestamp } from '@/utils/dates';

export interface Author {
  authorId?: string | null;
  authorName: string;
}

/** Returns a formatter for lines such as "You · 8:41 AM", in the facility's time zone. */
export function useAttribution(): (author: Author, instant: string) => string {
  const { user } = useUserData();
  const { timezone } = useFacility();
  const { clock } = useServices();
  return ({ authorId, authorName }, instant) =>
    `${authorId === user.id ? 'You' : authorName} · ${formatTimestamp(instant, timezone, clock.now())}`;
}

import type { Schemas } from '@/api/types';
import type { LocalPhoto } from '@/data';

/** A photo from the outbox, the cache, a draft or an API response. */
export type DisplayPhoto = Schemas['Photo'] & Partial<Pick<LocalPhoto, 'syncState' | 'errorCode'>>;

export interface PhotoTarget {
  owner: Schemas['Owner'];
  ownerLabel: string;
  /** Set while the owner is an unsaved form: photos then go to this draft, not to the outbox. */
  draftKey?: string;
}

import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useSyncStatus } from '@/data';

import { getSyncNotice, type SyncNotice } from './syncNotice';

/** Without it, every save on a good connection would flash a notice and shift the layout. */
const SENDING_NOTICE_DELAY_MS = 1_500;

export function useSyncNotice(): { notice: SyncNotice | null; openDetails: () => void } {
  const navigation = useNavigation();
  const notice = useSyncStatus(useShallow(getSyncNotice));
  const isSending = notice?.kind === 'sending';
  const [isSendingSlow, setIsSendingSlow] = useState(false);

  useEffect(() => {
    if (!isSending) return;
    const timer = setTimeout(() => setIsSendingSlow(true), SENDING_NOTICE_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsSendingSlow(false);
    };
  }, [isSending]);

  return {
    notice: isSending && !isSendingSlow ? null : notice,
    openDetails: () =>
      navigation.navigate(notice?.kind === 'expired' ? 'SessionExpired' : 'SyncStatus'),
  };
}

import type { ReactElement } from 'react';

import { Skeleton } from '@/components';

import { DownloadFailureState } from './components/DownloadFailureState';

interface FirstDownloadStateProps {
  facilityName: string;
  isCacheLoading: boolean;
}

/** Shown until a facility has been downloaded once. */
export function FirstDownloadState({
  facilityName,
  isCacheLoading,
}: FirstDownloadStateProps): ReactElement {
  if (isCacheLoading) return <Skeleton />;
  return <DownloadFailureState subject={facilityName} fallback={<Skeleton />} />;
}

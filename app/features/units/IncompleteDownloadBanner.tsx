import type { ReactElement } from 'react';

import { Banner, ContentColumn } from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { useFacilityDownload, useSyncStatus } from '@/data';

export function IncompleteDownloadBanner(): ReactElement | null {
  const download = useFacilityDownload(useFacility().id).data;
  const isOffline = useSyncStatus((status) => status.isOffline);
  if (download?.isReadyOffline !== false) return null;
  return (
    <ContentColumn className="pb-2">
      <Banner
        tone="amber"
        icon="cloud-download-outline"
        message={
          isOffline
            ? "Some units aren't on this phone yet. Connect to get them."
            : 'Still downloading units.'
        }
      />
    </ContentColumn>
  );
}

import { type ReactElement, useState } from 'react';

import type { Schemas } from '@/api/types';
import { Button, EmptyState, FooterBar, Header, Screen, ScreenScroll } from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { useChecklistTemplates } from '@/data';
import { FallbackScreen } from '@/features/units/FallbackScreen';
import { IncompleteDownloadBanner } from '@/features/units/IncompleteDownloadBanner';
import { useFacilityUnits } from '@/features/units/useFacilityUnits';
import { formatCount } from '@/utils/plural';

import { ScopeSection } from './start/ScopeSection';
import { useStartWalk } from './start/useStartWalk';
import { WalkTypeSection } from './start/WalkTypeSection';
import { countUnitsInScope } from './walkScope';

export function StartWalkScreen(): ReactElement {
  const facility = useFacility();
  const groups = useFacilityUnits()?.groups.filter((group) => group.unitCount > 0);
  const templates = useChecklistTemplates(facility.id).data;
  const startWalk = useStartWalk();
  const [template, setTemplate] = useState<Schemas['ChecklistTemplate'] | null>(null);
  const [selectedGroupIds, setSelectedGroupIds] = useState<string[] | null>(null);

  if (!groups || !templates) return <FallbackScreen title="Start walk" />;
  if (groups.length === 0) {
    return (
      <FallbackScreen title="Start walk">
        <EmptyState
          icon="grid-outline"
          title="No units to walk"
          message="You can start a walk once this facility's units are in your FMS."
        />
      </FallbackScreen>
    );
  }

  const groupIds = selectedGroupIds ?? [];
  const hasEmptySelection = selectedGroupIds?.length === 0;
  const unitCountLabel = formatCount(countUnitsInScope({ groupIds }, groups), 'unit');
  return (
    <Screen>
      <Header title="Start walk" subtitle={facility.name} hasBackButton />
      <IncompleteDownloadBanner />
      <ScreenScroll>
        <WalkTypeSection templates={templates} template={template} onChange={setTemplate} />
        <ScopeSection
          groups={groups}
          selectedGroupIds={selectedGroupIds}
          onChange={setSelectedGroupIds}
        />
      </ScreenScroll>
      <FooterBar>
        <Button
          label={hasEmptySelection ? 'Choose at least one group' : `Start walk · ${unitCountLabel}`}
          icon="walk"
          variant="success"
          isSingleLine
          isDisabled={hasEmptySelection}
          onPress={() => startWalk(template, groupIds)}
        />
      </FooterBar>
    </Screen>
  );
}

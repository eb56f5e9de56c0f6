import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button, Header, IconButton, ProgressBar, SearchField, useIsLargeText } from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { useWalkChecks } from '@/data';

import { formatCheckedRatio, getProgressSegments } from '../walkProgress';
import { useRunner, useRunnerState } from './RunnerContext';

export function RunnerHeader({ unitCount }: { unitCount: number }): ReactElement {
  const navigation = useNavigation();
  const facility = useFacility();
  const isLargeText = useIsLargeText();
  const runner = useRunner();
  const query = useRunnerState((state) => state.cursor.filters.query);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const { checkedCount = 0, issueCount = 0 } = useWalkChecks(runner.editor.walk.id).data ?? {};
  const progress = { unitCount, checkedCount, issueCount };

  function setQuery(changedQuery: string): void {
    if (changedQuery !== query)
      runner.setFilters({ ...runner.cursor.filters, query: changedQuery });
  }

  function toggleSearch(): void {
    setIsSearchOpen(!isSearchOpen);
    setQuery('');
  }

  return (
    <Header
      isCompact
      hasBackButton
      title={facility.name}
      subtitle={formatCheckedRatio(progress) + (isLargeText ? '' : ' checked')}
      actions={
        <>
          <IconButton
            icon={isSearchOpen ? 'close' : 'search-outline'}
            label={isSearchOpen ? 'Close search' : 'Search'}
            onPress={toggleSearch}
          />
          <Button
            label={isLargeText ? 'Finish' : 'Finish walk'}
            accessibilityLabel="Finish walk"
            variant="neutral"
            size="small"
            isSingleLine
            className="min-w-[100px] rounded-full"
            onPress={() => navigation.navigate('WalkSummary')}
          />
        </>
      }
    >
      <ProgressBar
        label="Walk progress"
        segments={getProgressSegments(progress)}
        total={unitCount}
      />
      {isSearchOpen && (
        <SearchField autoFocus label="Search units" value={query} onChangeText={setQuery} />
      )}
    </Header>
  );
}

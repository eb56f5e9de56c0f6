import type { ReactElement } from 'react';

import { Button, EmptyState } from '@/components';

import { hasActiveFilters, type UnitFilters } from '../unitFilters';

interface NoUnitsProps {
  filters: UnitFilters;
  onClearFilters: () => void;
}

export function NoUnits({ filters, onClearFilters }: NoUnitsProps): ReactElement {
  if (!hasActiveFilters(filters)) {
    return (
      <EmptyState
        icon="grid-outline"
        title="No units here"
        message="Units appear once they are in your FMS. Pull down to check again."
      />
    );
  }
  return (
    <EmptyState
      icon="search-outline"
      title="No matching units"
      message="Try another unit number or fewer filters."
    >
      <Button label="Clear filters" variant="neutral" onPress={onClearFilters} />
    </EmptyState>
  );
}

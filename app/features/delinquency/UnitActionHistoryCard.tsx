import { Fragment, type ReactElement, useState } from 'react';

import { Button, Card, Divider } from '@/components';

import { useActionHistory } from './actionHistory';
import { ActionHistoryItem } from './components/ActionHistoryItem';
import { isOverlockAction } from './overlockRules';

const COLLAPSED_ITEM_COUNT = 3;

export function UnitActionHistoryCard({ unitId }: { unitId: string }): ReactElement | null {
  const actions = useActionHistory().filter((action) => action.unitId === unitId);
  const [isExpanded, setIsExpanded] = useState(false);
  if (actions.length === 0) return null;

  const visibleActions = isExpanded ? actions : actions.slice(0, COLLAPSED_ITEM_COUNT);
  return (
    <Card title={actions.every(isOverlockAction) ? 'Overlock history' : 'Follow-up history'}>
      {visibleActions.map((action, index) => (
        <Fragment key={action.id}>
          {index > 0 && <Divider />}
          <ActionHistoryItem action={action} />
        </Fragment>
      ))}
      {visibleActions.length < actions.length && (
        <Button
          variant="plain"
          size="small"
          label={`Show all ${actions.length}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Card, ProgressRing, StatTile, Text, TileGrid } from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { useCurrentTime } from '@/context/useCurrentTime';
import { useDelinquencyActions, useTasks } from '@/data';
import { formatDuration } from '@/utils/dates';
import { formatNumber, selectPlural } from '@/utils/plural';

import {
  formatCheckedRatio,
  getProgressHeadline,
  getProgressSegments,
  type WalkProgress,
} from '../walkProgress';

interface SummaryCountsProps {
  walk: Schemas['Walk'];
  progress: WalkProgress;
}

export function SummaryCounts({ walk, progress }: SummaryCountsProps): ReactElement {
  const navigation = useNavigation();
  const { canTasks, canOverlock } = useFacility().permissions;
  const now = useCurrentTime();
  const tasks = useTasks(walk.facilityId).data?.filter((task) => task.walkId === walk.id);
  const overlocks = useDelinquencyActions(walk.facilityId).data?.filter(
    ({ walkId, type, fmsState }) =>
      walkId === walk.id && type === 'overlock' && fmsState === 'applied',
  );
  const showIssues = (): void =>
    navigation.dispatch(StackActions.popTo('WalkRunner', { hasIssue: true }));

  return (
    <>
      <Card>
        <View className="flex-row items-center gap-5">
          <ProgressRing
            label="Units checked"
            segments={getProgressSegments(progress)}
            total={progress.unitCount}
          />
          <View className="flex-1">
            <Text variant="title" maxFontSizeMultiplier={1.4}>
              {getProgressHeadline(progress)}
            </Text>
            <Text variant="secondary">
              {formatCheckedRatio(progress)} {selectPlural(progress.unitCount, 'unit')}
            </Text>
            <Text variant="secondary">in {formatDuration(walk.startedAt, now)}</Text>
          </View>
        </View>
      </Card>
      <TileGrid>
        <StatTile
          icon="checkmark"
          tone="emerald"
          title="Checked"
          value={formatNumber(progress.checkedCount)}
        />
        <StatTile
          icon="alert-circle-outline"
          tone="red"
          title="Issues"
          value={formatNumber(progress.issueCount)}
          onPress={progress.issueCount > 0 ? showIssues : undefined}
        />
        {canTasks && (
          <StatTile
            icon="checkbox-outline"
            tone="violet"
            title="Tasks created"
            value={tasks?.length ?? 0}
          />
        )}
        {canOverlock && (
          <StatTile
            icon="lock-closed-outline"
            tone="red"
            title="Overlocks applied"
            value={overlocks?.length ?? 0}
          />
        )}
      </TileGrid>
    </>
  );
}

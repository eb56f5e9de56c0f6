import type { ReactElement } from 'react';

import type { RootScreenProps } from '@/navigation/routes';

import { TaskDetail } from './components/TaskDetail';

export function TaskDetailScreen({ route }: RootScreenProps<'TaskDetail'>): ReactElement {
  return <TaskDetail hasBackButton taskId={route.params.taskId} />;
}

import type { Schemas } from '@/api/types';
import type { IconName } from '@/components';
import { ACTION_TYPE_LABELS } from '@/features/delinquency/actionLabels';
import { ISSUE_REASON_LABELS } from '@/features/units/unitLabels';
import { statusTones, type Tone } from '@/theme';

export interface AuditDescription {
  title: string;
  detail?: string | null;
  icon: IconName;
  tone: Tone;
}

function describeCheck({ unitNumber, details }: Schemas['AuditEvent']): AuditDescription {
  const title = `Unit ${unitNumber} checked`;
  if (details.result === 'ok')
    return { title, detail: 'OK', icon: 'checkmark', tone: statusTones.ok };
  if (details.result === 'issue') {
    const reasons = (details.issueReasons ?? []).map((reason) =>
      (ISSUE_REASON_LABELS[reason] ?? ISSUE_REASON_LABELS.other).toLowerCase(),
    );
    const detail = reasons.length > 0 ? `Issue: ${reasons.join('; ')}` : 'Issue';
    return { title, detail, icon: 'alert-circle-outline', tone: statusTones.issue };
  }
  return {
    title: `Unit ${unitNumber} updated`,
    detail: 'Not checked',
    icon: 'arrow-undo-outline',
    tone: statusTones.unchecked,
  };
}

/** Puts an audit event into users' words. `scope` names the groups of its walk. */
export function describeAuditEvent(event: Schemas['AuditEvent'], scope: string): AuditDescription {
  const { unitNumber, details } = event;
  const owner = unitNumber ?? 'a task';
  const { taskTitle, fmsMessage } = details;
  const actionLabel = details.actionType && ACTION_TYPE_LABELS[details.actionType];
  const recipients = details.recipients?.join(', ');
  switch (event.action) {
    case 'walk.started':
      return { title: 'Walk started', detail: scope, icon: 'walk', tone: 'blue' };
    case 'walk.completed':
      return { title: 'Walk completed', icon: 'flag-outline', tone: 'blue' };
    case 'unit.checked':
      return describeCheck(event);
    case 'note.added':
      return {
        title: `Note added to ${owner}`,
        detail: taskTitle,
        icon: 'create-outline',
        tone: 'violet',
      };
    case 'photo.added':
      return {
        title: `Photo added to ${owner}`,
        detail: taskTitle,
        icon: 'camera-outline',
        tone: 'violet',
      };
    case 'photo.deleted':
      return {
        title: `Photo deleted from ${owner}`,
        detail: taskTitle,
        icon: 'trash-outline',
        tone: 'gray',
      };
    case 'task.created':
      return { title: 'Task created', detail: taskTitle, icon: 'checkbox-outline', tone: 'blue' };
    case 'task.completed':
      return {
        title: 'Task completed',
        detail: taskTitle,
        icon: 'checkmark-done',
        tone: statusTones.complete,
      };
    case 'overlock.applied':
      return {
        title: `Overlock applied to ${unitNumber}`,
        icon: 'lock-closed-outline',
        tone: statusTones.overlocked,
      };
    case 'overlock.removed':
      return {
        title: `Overlock removed from ${unitNumber}`,
        icon: 'lock-open-outline',
        tone: statusTones.applied,
      };
    case 'overlock.rejected': {
      const request = details.actionType === 'removeOverlock' ? 'Overlock removal' : 'Overlock';
      return {
        title: `${request} rejected for ${unitNumber}`,
        detail: fmsMessage,
        icon: 'close-circle-outline',
        tone: statusTones.rejected,
      };
    }
    case 'followUp.logged':
      return {
        title: `Follow-up logged for ${unitNumber}`,
        detail: actionLabel,
        icon: 'call-outline',
        tone: statusTones.delinquent,
      };
    case 'followUp.rejected':
      return {
        title: `Follow-up rejected for ${unitNumber}`,
        detail: fmsMessage,
        icon: 'close-circle-outline',
        tone: statusTones.rejected,
      };
    case 'report.requested':
      return {
        title: 'Report email requested',
        detail: recipients,
        icon: 'mail-outline',
        tone: 'blue',
      };
    case 'reportSetting.updated':
      return {
        title: 'Report settings changed',
        detail: recipients,
        icon: 'settings-outline',
        tone: 'gray',
      };
    default:
      // A newer server can send an action that this version does not know.
      return { title: 'Other change', icon: 'ellipsis-horizontal', tone: 'gray' };
  }
}

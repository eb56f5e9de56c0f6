import type { Schemas } from '@/api/types';
import type { BannerProps } from '@/components';
import { statusTones } from '@/theme';
import { formatTimestamp, type Instant } from '@/utils/dates';
import { formatCount } from '@/utils/plural';

export function describeSend(
  send: Schemas['ReportSend'],
  timeZone: string,
  now: Instant,
): BannerProps {
  const tone = statusTones[send.state];
  const recipients = formatCount(send.recipients.length, 'recipient');
  if (send.state === 'sent') {
    const time = formatTimestamp(send.sentAt ?? send.createdAt, timeZone, now);
    return { tone, icon: 'checkmark-circle-outline', message: `Sent to ${recipients} at ${time}` };
  }
  if (send.state === 'failed') {
    const deliveredCount = send.recipients.length - send.failedRecipients.length;
    const delivered =
      deliveredCount > 0 && `${formatCount(deliveredCount, 'other recipient')} got it.`;
    return {
      tone,
      icon: 'close-circle-outline',
      title: `Not sent to ${send.failedRecipients.join(', ')}.`,
      message: [send.failureReason, delivered].filter(Boolean).join(' '),
    };
  }
  if (send.failureReason) {
    return {
      tone,
      icon: 'time-outline',
      title: 'Email delayed.',
      message: `${send.failureReason} It will be tried again automatically.`,
    };
  }
  return { tone, icon: 'time-outline', message: `Sending to ${recipients}…` };
}

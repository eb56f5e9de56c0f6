import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildDelinquencyAction, buildReportSend } from '@tests/support/builders';
import { buildErrorResponse, type FakeData } from '@tests/support/fakeApi';
import { pressControl } from '@tests/support/walkSteps';

import type { Schemas } from '@/api/types';
import {
  buildReport,
  buildWalkUnit,
  openHistory,
  openListedWalk,
} from '@/features/history/__tests__/historySteps';

const EMAIL_PATH = /\/report\/email$/;
const PRINTABLE = { html: '<p>Report</p>', fileName: 'Cedar-Park-walk-2027-01-08-0805.pdf' };
const reportSetting = { autoEmail: false, recipients: ['owner@example.com'] };
const plainReport = buildReport({}, [
  buildWalkUnit({ result: 'issue' }),
  buildWalkUnit({ result: 'unchecked' }),
  buildWalkUnit(),
]);

async function openReport(data: FakeData = {}, report = plainReport) {
  const app = await openHistory([report], { data });
  app.api.setRoute('get', '/walks/{walkId}/report/print', () => PRINTABLE);
  app.api.setRoute('post', '/walks/{walkId}/report/email', ({ path, body }) => {
    const send = buildReportSend({
      id: body.id,
      walkId: path.walkId,
      recipients: body.recipients!,
    });
    app.api.database.putRecords({ reportSends: [send] });
    return send;
  });
  await openListedWalk();
  await pressControl('Report');
  await screen.findByText('Walkthrough report');
  return {
    ...app,
    listSentRecipients: () =>
      app.api.database.getRecords('reportSends').map((send) => send.recipients),
  };
}

async function sendReportTo(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Email addresses'), text);
  await pressControl('Send report');
}

function getSectionTitles() {
  return screen.getAllByRole('heading', { name: / · \d+$/ }).map((title) => title.props.children);
}

describe('the preview', () => {
  const buildAction = (action: Partial<Schemas['DelinquencyAction']>) => ({
    action: buildDelinquencyAction(action),
    unitNumber: '104',
    notes: [],
  });
  const fullReport: Schemas['Report'] = {
    ...plainReport,
    tasks: [{ id: randomUUID(), title: 'Fix latch', description: '', priority: 'high' }],
    overlocks: [buildAction({ fmsState: 'applied' }), buildAction({ fmsState: 'rejected' })],
    followUps: [buildAction({ type: 'call' })],
  };

  it('shows issues first and the other units last', async () => {
    await openReport({}, fullReport);

    expect(getSectionTitles()).toEqual([
      'Issues · 1',
      'Tasks created · 1',
      'Overlock actions · 2',
      'Follow-ups · 1',
      'Not checked · 1',
      'Checked and OK · 1',
    ]);
  });

  it('counts only the overlocks that were applied', async () => {
    await openReport({}, fullReport);

    expect(screen.getByLabelText('1 Overlock')).toBeOnTheScreen();
  });

  it('has no count for data that the server withheld', async () => {
    await openReport();

    expect(screen.queryByLabelText(/^0 (Tasks|Overlocks)$/)).toBeNull();
  });
});

describe('Download PDF', () => {
  it("shares the server's document under its file name", async () => {
    const { services } = await openReport();

    await pressControl('Download PDF');

    await waitFor(() => expect(services.pdf.sharedFiles).toEqual([PRINTABLE]));
  });

  it('says when the PDF could not be created', async () => {
    const { services } = await openReport();
    services.pdf.sharePdf = () => Promise.reject(new Error('printing failed'));

    await pressControl('Download PDF');

    expect(await screen.findByText(/^The PDF wasn't created/)).toBeOnTheScreen();
  });
});

describe('Email now', () => {
  it('sends to the saved recipients once after a double tap', async () => {
    const app = await openReport({ reportSetting });
    const button = screen.getByLabelText('Email now');

    act(() => [1, 2].forEach(() => fireEvent.press(button)));
    await screen.findByText('Sending to 1 recipient…');

    expect(app.listSentRecipients()).toEqual([['owner@example.com']]);
  });

  it('sends a second email when it is pressed again later', async () => {
    const app = await openReport({ reportSetting });
    await pressControl('Email now');
    await screen.findByText('Sending to 1 recipient…');
    await waitFor(() => expect(screen.getByLabelText('Email now')).toBeEnabled());
    app.services.clock.advanceTime(60_000);

    await pressControl('Email now');

    await waitFor(() => expect(app.listSentRecipients()).toHaveLength(2));
  });

  it('asks for recipients where none are saved', async () => {
    const app = await openReport();
    await pressControl('Email now');

    await sendReportTo('a@example.com; b@example.com');
    await screen.findByText('Sending to 2 recipients…');

    expect(app.listSentRecipients()).toEqual([['a@example.com', 'b@example.com']]);
  });

  it('repeats the request id after a failure, since the server may have queued the mail', async () => {
    const { api } = await openReport({ reportSetting });
    api.interceptRequests(EMAIL_PATH, () => buildErrorResponse(503, 'unavailable'));
    await pressControl('Email now');
    await screen.findByText(/^The server isn't available/);
    await waitFor(() => expect(screen.getByLabelText('Email now')).toBeEnabled());

    await pressControl('Email now');
    await waitFor(() => expect(api.getRequests(EMAIL_PATH)).toHaveLength(2));

    const [first, second] = api.getRequests(EMAIL_PATH);
    expect(second.body).toEqual(first.body);
  });
});

describe('after the session has expired', () => {
  async function openReportAndExpireSession() {
    const { api } = await openReport({ reportSetting });
    api.interceptRequests(EMAIL_PATH, () => buildErrorResponse(401, 'unauthenticated'));
    await pressControl('Email now');
    await pressControl('Keep working offline');
    await screen.findByText('Walkthrough report');
  }

  it('Report says "Needs sign-in"', async () => {
    await openReportAndExpireSession();

    expect(screen.getByText('Needs sign-in')).toBeOnTheScreen();
  });

  it.each(['Email now', 'Download PDF'])('%s is disabled', async (label) => {
    await openReportAndExpireSession();

    expect(screen.getByLabelText(label)).toBeDisabled();
  });
});

describe('a failed email', () => {
  const failedSend = buildReportSend({
    walkId: plainReport.walk.id,
    state: 'failed',
    recipients: ['owner@example.com', 'ofice@example.com'],
    failedRecipients: ['ofice@example.com'],
    failureReason: 'No such mailbox.',
  });

  it('shows the failed recipient and the reason', async () => {
    await openReport({ reportSends: [failedSend] });

    expect(
      screen.getByLabelText(
        'Not sent to ofice@example.com. No such mailbox. 1 other recipient got it. Send again',
      ),
    ).toBeOnTheScreen();
  });

  it('is sent again only to the failed recipient', async () => {
    const app = await openReport({ reportSends: [failedSend] });
    await pressControl(/Send again$/);

    await pressControl('Send report');
    await screen.findByText('Sending to 1 recipient…');

    expect(app.listSentRecipients().at(-1)).toEqual(['ofice@example.com']);
  });
});

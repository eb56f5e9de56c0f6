import { fireEvent, screen } from '@testing-library/react-native';
import { renderStackApp } from '@tests/support/renderStackApp';
import { type Stack, startStack } from '@tests/support/stack';
import { findCurrentUnit, finishWalk, pressControl, startFullWalk } from '@tests/support/walkSteps';

const RECIPIENT = 'owner@example.com';

describe('a walk completed while automatic email is on with one recipient', () => {
  let stack: Stack;

  async function enableAutomaticEmail() {
    await pressControl('Settings');
    await pressControl('Email report automatically');
    fireEvent.changeText(await screen.findByLabelText('Email addresses'), RECIPIENT);
    await pressControl('Save recipients');
    await screen.findByText('1 of 10');
  }

  async function completeWalk() {
    await pressControl('Home');
    await startFullWalk();
    await pressControl('OK');
    await findCurrentUnit('102');
    await finishWalk();
    await screen.findByText(/^Sent to 1 recipient at /);
  }

  beforeEach(async () => {
    stack = await startStack();
    await renderStackApp(stack);
    await enableAutomaticEmail();
    await completeWalk();
  });
  afterEach(() => stack.stop());

  it('delivers one report to the SMTP server', () => {
    expect(stack.mail.messages).toMatchObject([
      { recipients: [RECIPIENT], subject: expect.stringContaining('1 of 612 checked') },
    ]);
  });

  it('is sent within 2 minutes of completion', async () => {
    const sends = await stack.query(
      `SELECT s.state, s.sent_at - w.completed_at < '2 minutes' AS "isOnTime"
       FROM report_sends s JOIN walks w ON w.id = s.walk_id`,
    );

    expect(sends).toEqual([{ state: 'sent', isOnTime: true }]);
  });

  it('shows as sent in history', async () => {
    await pressControl('Back');
    await pressControl('History');

    expect(await screen.findByText('Report sent')).toBeOnTheScreen();
  });
});

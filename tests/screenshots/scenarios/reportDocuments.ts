import path from 'node:path';

import type { Schemas } from '@/api/types';

import { buildFacility, sampleFacilities } from '../../../dev/fms';
import { requestJson } from '../../../dev/http/requestJson';
import { loadSampleWalks } from '../../../dev/samples/loadSampleWalks';
import { SAMPLE_WALKS, type SampleWalk } from '../../../dev/samples/sampleWalks';
import { waitUntil } from '../../support/waitUntil';
import { type AppDriver, OUTPUT_DIRECTORY } from '../AppDriver';
import type { Scenario } from '../runScenario';

const DOCUMENT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'documents');
const LARGE_FACILITY = buildFacility({
  code: 'mesa-gateway',
  name: 'Mesa Gateway',
  unitCount: 5000,
  groupCount: 12,
});

const sampleIssues = SAMPLE_WALKS.flatMap((walk) => walk.issues);
const issuesWith30Photos = [...sampleIssues, ...sampleIssues]
  .slice(0, 15)
  .map((issue, index) => ({ ...issue, unitIndex: 3 + index * 37, photoCount: 2 }));

const WALKS: SampleWalk[] = [
  { facilityName: 'Northfield', issues: [] },
  {
    facilityName: 'Cedar Park',
    issues: issuesWith30Photos,
    uncheckedCount: 7,
    reportRecipient: 'owner@example.com',
  },
  {
    facilityName: 'Mesa Gateway',
    issues: sampleIssues,
    uncheckedCount: 300,
    templateId: 'vacant-unit',
  },
].map((walk) => ({ ...walk, login: 'manager', daysAgo: 1 }));

async function printReports({ page, stack }: AppDriver): Promise<void> {
  const { token } = await stack.signIn('manager');
  for (const { id } of await stack.query<{ id: string }>('SELECT id FROM walks')) {
    const report = await requestJson<Schemas['PrintableReport']>(
      `${stack.apiUrl}/walks/${id}/report/print`,
      { token },
    );
    await page.setContent(report.html);
    await page.pdf({ path: path.join(DOCUMENT_DIRECTORY, report.fileName) });
  }
}

async function captureEmail({ page, stack }: AppDriver): Promise<void> {
  await waitUntil(() => stack.mail.messages.length > 0);
  await page.goto(stack.mail.mailboxUrl);
  await page.screenshot({ path: path.join(DOCUMENT_DIRECTORY, 'mailbox.png') });
  await page.getByRole('link', { name: /^Cedar Park walk/ }).click();
  await page.setContent((await page.getByTitle('HTML part').getAttribute('srcdoc')) ?? '');
  await page.screenshot({ path: path.join(DOCUMENT_DIRECTORY, 'email.png'), fullPage: true });
}

/** Saves three printed reports and the email at phone width to `screenshots/documents`. */
export const scenario: Scenario = {
  hasSampleWalks: false,
  stackOptions: {
    facilities: sampleFacilities.map((facility) =>
      facility.code === LARGE_FACILITY.code ? LARGE_FACILITY : facility,
    ),
  },
  async run(app) {
    await loadSampleWalks(app.stack, WALKS);
    await captureEmail(app);
    await printReports(app);
  },
};

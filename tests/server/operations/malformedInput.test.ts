import { listMalformedInputs } from './malformedInputs';
import { CASES } from './operationCases';
import { PRIVATE_TEXT, type RecordsFixture, startWithRecords } from './records';
import { sendOperation } from './sendOperation';

const MALFORMED_BODIES = {
  'an empty body': Buffer.alloc(0),
  'truncated JSON': Buffer.from('{"id":'),
  'invalid UTF-8': Buffer.from([0x22, 0xff, 0xfe, 0x22]),
  'deep nesting': Buffer.from(`{"items":${'['.repeat(5000)}`),
};

const INPUT_ERROR_STATUSES = [400, 404, 409, 413, 422];

let fixture: RecordsFixture;

beforeAll(async () => {
  fixture = await startWithRecords();
  // Disables the rate limits, since a 429 would hide the answer under test.
  await fixture.stack.query(
    `CREATE FUNCTION reset_count() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN NEW.request_count = 1; RETURN NEW; END';
     CREATE TRIGGER reset_count BEFORE UPDATE ON rate_limit_windows FOR EACH ROW EXECUTE FUNCTION reset_count()`,
  );
});
afterAll(() => fixture.stack.stop());

describe.each(Object.entries(MALFORMED_BODIES))('%s', (_name, body) => {
  it.each(CASES.filter(({ requestType }) => requestType))(
    'gets 400 from $id',
    async ({ id, buildInput, errorType }) => {
      const response = await sendOperation(fixture.author, id, {
        ...buildInput(fixture.records),
        body,
      });

      expect(response).toMatchObject({ status: 400, contentType: errorType });
    },
  );
});

describe('one malformed field', () => {
  const failuresByOperation = new Map<string, string[]>();

  beforeAll(async () => {
    for (const operationCase of CASES) {
      const failures = [];
      for (const { description, input } of listMalformedInputs(operationCase, fixture.records)) {
        const { status, contentType } = await sendOperation(
          fixture.author,
          operationCase.id,
          input,
        );
        const isAcceptable =
          status < 400 ||
          (INPUT_ERROR_STATUSES.includes(status) && contentType === operationCase.errorType);
        if (!isAcceptable) failures.push(`${description}: ${status} ${contentType}`);
      }
      failuresByOperation.set(operationCase.id, failures);
    }
  }, 600_000);

  it.each(CASES.filter(({ parameters, requestType }) => parameters.length > 0 || requestType))(
    'is accepted by $id or gets a 4xx with the error body',
    ({ id }) => {
      expect(failuresByOperation.get(id)).toEqual([]);
    },
  );

  it.each(['getPrintableReport', 'listAuditEvents'] as const)(
    'stores nothing that breaks %s',
    async (operationId) => {
      const statuses = new Set();
      for (const { id } of await fixture.stack.query(
        "SELECT id FROM walks WHERE state = 'completed'",
      )) {
        statuses.add(
          (await sendOperation(fixture.author, operationId, { path: { walkId: id } })).status,
        );
      }

      expect([...statuses]).toEqual([200]);
    },
  );

  it.each(['listChanges', 'listWalks'] as const)(
    'stores nothing that breaks %s',
    async (operationId) => {
      const { status } = await sendOperation(fixture.author, operationId, {
        path: fixture.records,
      });

      expect(status).toBe(200);
    },
  );

  it('is not repeated in the log', () => {
    expect(fixture.stack.backend.logs.filter((line) => line.includes(PRIVATE_TEXT))).toEqual([]);
  });
});

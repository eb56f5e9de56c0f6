import escapeHtml from 'escape-html';

import { renderPage } from '../http/renderPage';
import { FAULTS, type Fault } from './faultInjector';
import type { FmsSimulator } from './startSimulator';

const FAULT_LABELS: Record<Fault, string> = {
  slow: 'Slow',
  down: 'Down',
  rateLimited: 'Rate limiting',
  lostResponse: 'Losing responses',
  emptyBody: 'Empty responses',
  malformedBody: 'Malformed responses',
  emptyList: 'Empty unit list',
  partialList: 'Partial unit list',
};

const STYLES = `<style>
  form, form div { display: flex; flex-wrap: wrap; gap: 8px; align-items: end; width: 100%; }
  form + form { margin-top: 20px; }
  label { display: grid; flex: 1; gap: 4px; font-size: 14px; }
</style>`;

function renderOption(value: string, label: string, isSelected = false): string {
  return `<option value="${escapeHtml(value)}"${isSelected ? ' selected' : ''}>${escapeHtml(label)}</option>`;
}

function renderSimulator([fmsType, { facilities, faults }]: [string, FmsSimulator]): string {
  const facilityOptions = facilities.map(({ code, name }) => renderOption(code, name));
  const faultOptions = FAULTS.map((fault) =>
    renderOption(fault, FAULT_LABELS[fault], fault === faults.activeFault),
  );
  return `
    <section>
      <h2>${fmsType}</h2>
      <form method="post" action="/${fmsType}/units">
        <label>Facility <select name="facilityCode">${facilityOptions.join('')}</select></label>
        <label>Unit number <input name="unitNumber" required></label>
        <div>
          <button name="command" value="markPaid">Mark paid</button>
          <button name="command" value="markPastDue">Mark 30 days late</button>
          <button name="command" value="deleteUnit">Delete unit</button>
        </div>
      </form>
      <form method="post" action="/${fmsType}/fault">
        <label>Service <select name="fault">${renderOption('', 'Healthy')}${faultOptions.join('')}</select></label>
        <button>Set service state</button>
      </form>
    </section>`;
}

export function renderControlPage(
  simulators: Record<string, FmsSimulator>,
  notice: string,
): string {
  const sections = Object.entries(simulators).map(renderSimulator);
  return renderPage(
    'FMS simulators',
    `${STYLES}<p role="status">${escapeHtml(notice)}</p>${sections.join('')}`,
  );
}

import express, { type Express } from 'express';

import { renderControlPage } from './controlPage';
import { FAULTS } from './faultInjector';
import { RecordNotFoundError, requireRecord } from './fmsStore';
import type { FmsSimulator } from './startSimulator';
import type { FmsType, UnitSeed } from './types';

const UNIT_COMMANDS: Record<string, { changes: Partial<UnitSeed>; result: string }> = {
  markPaid: { changes: { daysPastDue: 0 }, result: 'is paid up' },
  markPastDue: { changes: { status: 'occupied', daysPastDue: 30 }, result: 'is 30 days late' },
  deleteUnit: { changes: { deleted: true }, result: 'is deleted' },
};

/** Serves the page on which a developer changes units and injects faults. */
export function createControlServer(simulators: Record<FmsType, FmsSimulator>): Express {
  const server = express().use(express.urlencoded());

  server.get('/', (_request, response) => {
    response.send(renderControlPage(simulators, 'Changes reach the app with the next poll.'));
  });

  for (const [fmsType, simulator] of Object.entries(simulators)) {
    server.post(`/${fmsType}/fault`, ({ body }, response) => {
      simulator.setFault(FAULTS.find((fault) => fault === body.fault) ?? null);
      response.send(renderControlPage(simulators, `The service state of ${fmsType} is set.`));
    });

    server.post(`/${fmsType}/units`, ({ body }, response) => {
      const unitNumber = String(body.unitNumber).trim();
      try {
        const command = requireRecord(UNIT_COMMANDS[body.command], 'command', body.command);
        simulator.updateUnit(body.facilityCode, unitNumber, command.changes);
        response.send(renderControlPage(simulators, `Unit ${unitNumber} ${command.result}.`));
      } catch (error) {
        if (!(error instanceof RecordNotFoundError)) throw error;
        response.status(404).send(renderControlPage(simulators, `No change: ${error.message}.`));
      }
    });
  }
  return server;
}

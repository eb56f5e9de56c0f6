import express, { type Express } from 'express';
import { XMLBuilder, XMLParser } from 'fast-xml-parser';

import type { Fault, FaultInjector, Operation } from './faultInjector';
import { formatSite, formatUnit, getBusinessDate } from './fmsBFormat';
import { RecordNotFoundError, type FmsStore } from './fmsStore';

interface XmlRequest {
  Username: string;
  Password: string;
  Method: string;
  SiteCode: string;
  Reference: string;
  Note: {
    UnitId: string;
    Category: 'call' | 'letter' | 'visit';
    Text: string;
    Employee: string;
    Expires: string;
  };
}

interface XmlResponse {
  Code: number;
  Message: string;
  Result?: object;
}

interface Method {
  operation: Operation;
  handleRequest: (store: FmsStore, request: XmlRequest, fault: Fault | null) => XmlResponse;
}

export const FMS_B_USERNAME = 'latchwalk';

const SUCCESS: XmlResponse = { Code: 0, Message: 'OK' };

const methods: Record<string, Method> = {
  ListSites: {
    operation: 'listFacilities',
    handleRequest: (store) => ({ ...SUCCESS, Result: { Site: store.facilities.map(formatSite) } }),
  },
  ListUnits: {
    operation: 'listUnits',
    handleRequest(store, request, fault) {
      const facility = store.getFacility(request.SiteCode);
      const businessDate = getBusinessDate(facility);
      const units = fault === 'emptyList' ? [] : facility.units.filter((unit) => !unit.deleted);
      const listedUnits = fault === 'partialList' ? units.slice(0, units.length / 2) : units;
      return {
        ...SUCCESS,
        Result: {
          Generated: store.createTimestamp(),
          BusinessDate: businessDate,
          UnitCount: units.length,
          Unit: listedUnits.map((unit) => formatUnit(unit, businessDate)),
        },
      };
    },
  },
  AddLedgerNote: {
    operation: 'submitAction',
    handleRequest(store, { SiteCode, Reference, Note }) {
      if (Date.parse(Note.Expires) < Date.now())
        return { Code: 30, Message: 'The request expired.' };
      const { rejectionMessage } = store.performAction(SiteCode, {
        reference: Reference,
        unitId: Note.UnitId,
        type: Note.Category,
        text: Note.Text,
        performedBy: Note.Employee,
      });
      return rejectionMessage === null ? SUCCESS : { Code: 30, Message: rejectionMessage };
    },
  },
  CountLedgerNotes: {
    operation: 'findAction',
    handleRequest(store, request) {
      const action = store.findAction(request.SiteCode, request.Reference);
      return { ...SUCCESS, Result: { NoteCount: action?.rejectionMessage === null ? 1 : 0 } };
    },
  },
};

/** Serves the fmsB contract of docs/fms.md. */
export function createFmsBServer(
  store: FmsStore,
  faults: FaultInjector,
  password: string,
): Express {
  const parser = new XMLParser({ parseTagValue: false });
  const builder = new XMLBuilder();

  function runMethod(request: XmlRequest, fault: Fault | null): XmlResponse {
    const method = methods[request.Method];
    if (fault === 'rateLimited') return { Code: 40, Message: 'Too many requests' };
    if (request.Username !== FMS_B_USERNAME || request.Password !== password) {
      return { Code: 10, Message: 'Invalid credentials' };
    }
    if (!method) return { Code: 20, Message: `Method ${request.Method} does not exist` };
    try {
      return method.handleRequest(store, request, fault);
    } catch (error) {
      if (!(error instanceof RecordNotFoundError)) throw error;
      return { Code: 20, Message: error.message };
    }
  }

  return express().post('/service', express.text({ type: 'text/xml' }), ({ body }, response) => {
    const request: XmlRequest = parser.parse(body).Request;
    const operation = methods[request.Method]?.operation;
    const fault = faults.matchRequest({ operation, facilityCode: request.SiteCode });
    if (fault === 'down') {
      response.sendStatus(503);
      return;
    }
    faults.sendBody(
      response.type('text/xml'),
      builder.build({ Response: runMethod(request, fault) }),
      fault,
    );
  });
}

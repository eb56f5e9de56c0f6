import { startHttpServer } from '../http/startHttpServer';
import { createControlServer } from './controlServer';
import { createFmsAServer } from './fmsAServer';
import { createFmsBServer, FMS_B_USERNAME } from './fmsBServer';
import { sampleFacilities } from './sampleFacilities';
import { startSimulator, type FmsSimulator } from './startSimulator';
import type { FacilitySeed, FmsType } from './types';

export { buildFacility } from './buildFacility';
export { sampleFacilities };

export interface FmsSimulatorOptions {
  facilities?: readonly FacilitySeed[];
  controlPort?: number;
}

export interface FmsSimulators {
  fmsA: FmsSimulator;
  fmsB: FmsSimulator & { username: string };
  controlUrl: string;
  stop: () => Promise<void>;
}

/** Starts both simulators and their control page on loopback. */
export async function startFmsSimulators({
  facilities = sampleFacilities,
  controlPort,
}: FmsSimulatorOptions = {}): Promise<FmsSimulators> {
  const selectFacilities = (fmsType: FmsType): FacilitySeed[] =>
    facilities.filter((facility) => facility.fmsType === fmsType);
  const fmsA = await startSimulator(createFmsAServer, selectFacilities('fmsA'));
  const fmsB = await startSimulator(createFmsBServer, selectFacilities('fmsB'));
  const control = await startHttpServer(createControlServer({ fmsA, fmsB }), { port: controlPort });
  return {
    fmsA,
    fmsB: Object.assign(fmsB, { username: FMS_B_USERNAME }),
    controlUrl: control.url,
    async stop() {
      await Promise.all([fmsA.stop(), fmsB.stop(), control.stop()]);
    },
  };
}

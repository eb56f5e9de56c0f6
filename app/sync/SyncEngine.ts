import type { Schemas } from '@/api/types';
import type { Unsubscribe } from '@/platform/types';

import { subscribeToLiveUpdates } from './liveUpdates';
import { enqueueOperations, type EnqueueOptions } from './outbox/enqueue';
import { discardFailures, retryFailures } from './outbox/failureActions';
import type { FailureGroup } from './outbox/failureGroups';
import { saveAsSeparateWalk } from './outbox/separateWalk';
import type { OutboxOperation } from './outbox/types';
import { createPuller, type Puller } from './pull/puller';
import type { SyncContext } from './syncContext';
import { createSyncLoops, type SyncLoops } from './syncLoops';

/** Keeps the request's work out of the frames that answer the tap. */
const WRITE_DELAY_MS = 150;
const OFFLINE_PROBE_DELAY_MS = 5_000;
/** A dead WebSocket may never close, so the foreground app also polls. */
const POLL_INTERVAL_MS = 60_000;

/** Decides when to send and pull. It is idle until `setToken` supplies a session. */
export class SyncEngine {
  private readonly context: SyncContext;
  private readonly puller: Puller;
  private readonly loops: SyncLoops;
  private readonly subscriptions: Unsubscribe[];
  private stopWatchingServer: Unsubscribe | undefined;
  private token: string | null = null;
  private activeFacilityId: string | null = null;
  private isForeground = true;

  constructor(context: SyncContext) {
    this.context = context;
    this.puller = createPuller(context);
    this.loops = createSyncLoops(context, this.puller, () => this.token !== null);
    this.subscriptions = [
      context.services.network.subscribe((isConnected) => this.handleNetworkHint(isConnected)),
      context.services.appState.subscribe((isActive) => this.handleAppState(isActive)),
    ];
  }

  getToken(): string | null {
    return this.token;
  }

  /** A null `token` pauses all traffic; local reads and writes continue. */
  setToken(token: string | null): void {
    this.token = token;
    this.context.store.setState({ isSessionExpired: token === null });
    this.watchServer();
    this.puller.markFacilityListStale();
    void this.refresh();
    if (token !== null) void this.context.onDataChange({ topics: ['responses'] });
  }

  /** Downloads the facility and keeps it current. */
  setActiveFacility(facilityId: string | null): void {
    if (facilityId === this.activeFacilityId) return;
    this.activeFacilityId = facilityId;
    this.markVisibleDataStale();
    void this.loops.pull.run();
  }

  /** Sends the pending items, then pulls. Does not wait for uploads, and never rejects. */
  async refresh(): Promise<void> {
    this.markVisibleDataStale();
    this.loops.pull.clearTimers();
    await this.loops.replay.run();
    await this.loops.pull.run();
  }

  /** Never rejects; a failure appears as `pullError`. */
  refreshFacilities(): Promise<void> {
    this.puller.markFacilityListStale();
    return this.loops.pull.run();
  }

  async enqueue(
    facilityId: string,
    operations: readonly OutboxOperation[],
    options?: EnqueueOptions,
  ): Promise<void> {
    await enqueueOperations(this.context, facilityId, operations, options);
    this.loops.replay.schedule(WRITE_DELAY_MS);
  }

  async retryFailures(group: FailureGroup): Promise<void> {
    await retryFailures(this.context, group);
    void this.loops.replay.run();
  }

  async discardFailures(group: FailureGroup): Promise<void> {
    await discardFailures(this.context, group);
    void this.loops.replay.run();
  }

  async saveAsSeparateWalk(group: FailureGroup): Promise<void> {
    await saveAsSeparateWalk(this.context, group);
    void this.loops.replay.run();
  }

  /** Receives, for every request of the app, whether our API answered it. */
  handleReachability(isReachable: boolean): void {
    const { store, onDataChange } = this.context;
    if (store.getState().isOffline !== isReachable) return;
    store.setState({ isOffline: !isReachable });
    if (isReachable) {
      void this.loops.replay.run();
      void onDataChange({ topics: ['responses'] });
    } else {
      // The pull fails until the API answers again, so its backoff timer serves as the probe.
      this.markVisibleDataStale();
      this.loops.pull.schedule(OFFLINE_PROBE_DELAY_MS);
    }
  }

  /** Resolves once no request or transaction of this engine is in progress. */
  async stop(): Promise<void> {
    this.token = null;
    this.watchServer();
    this.subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    const stopping = this.loops.stop();
    this.context.api.close();
    await stopping;
  }

  private markVisibleDataStale(): void {
    if (this.activeFacilityId) this.puller.markFacilityStale(this.activeFacilityId);
    else this.puller.markFacilityListStale();
  }

  /** The hint can be wrong either way, so both values lead to a request, which decides. */
  private handleNetworkHint(isConnected: boolean): void {
    if (isConnected) this.watchServer();
    else this.context.store.setState({ isOffline: true });
    void this.refresh();
  }

  private handleAppState(isActive: boolean): void {
    this.isForeground = isActive;
    this.watchServer();
    void (isActive ? this.refresh() : this.loops.replay.run());
  }

  private handleVersionEvent({ facilityId, version }: Schemas['FacilityVersionEvent']): void {
    if (facilityId !== this.activeFacilityId) return;
    this.puller.markFacilityStale(facilityId, version);
    // A replay in progress causes events of its own, and ends with one pull for all of them.
    void (this.loops.replay.isRunning() ? this.loops.replay : this.loops.pull).run();
  }

  /** Restarts the WebSocket and the poll timer, which run only in the foreground with a session. */
  private watchServer(): void {
    this.stopWatchingServer?.();
    this.stopWatchingServer = undefined;
    if (this.token === null || !this.isForeground) return;
    const pollTimer = setInterval(() => void this.refresh(), POLL_INTERVAL_MS);
    const unsubscribe = subscribeToLiveUpdates(this.context.services, this.token, (event) =>
      this.handleVersionEvent(event),
    );
    this.stopWatchingServer = () => {
      clearInterval(pollTimer);
      unsubscribe();
    };
  }
}

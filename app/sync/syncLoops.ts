import { createReplayer } from './outbox/replay';
import { uploadNextPhoto } from './outbox/upload';
import type { Puller } from './pull/puller';
import { createRetryLoop, type RetryLoop } from './retryLoop';
import type { SyncContext } from './syncContext';

const CONCURRENT_UPLOAD_COUNT = 2;
/** Lets a series of uploads share the pulls that confirm them. */
const UPLOAD_PULL_DELAY_MS = 5_000;

/** Replay, uploads and pull run independently, so that none waits for another's bytes. */
export interface SyncLoops {
  /** Starts the uploads and a pull after each run that reached the API. */
  replay: RetryLoop;
  pull: RetryLoop;
  /** Pulls now, or after the sends in progress, each of which would need a pull of its own. */
  requestPull(): void;
  stop(): Promise<void>;
}

export function createSyncLoops(
  context: SyncContext,
  puller: Puller,
  hasSession: () => boolean,
): SyncLoops {
  const { store } = context;

  function createSessionLoop(task: () => Promise<void>): RetryLoop {
    return createRetryLoop(async () => {
      if (hasSession()) await task();
    });
  }

  function recordSendError(error: Error): never {
    store.setState({ sendError: error });
    throw error;
  }

  const pull = createSessionLoop(puller.pullStaleData);

  const uploads = Array.from({ length: CONCURRENT_UPLOAD_COUNT }, () =>
    createSessionLoop(async () => {
      while (await uploadNextPhoto(context).catch(recordSendError)) {
        store.setState({ sendError: null });
        requestPull();
      }
    }),
  );

  const replayPendingItems = createReplayer(context);
  const replay = createSessionLoop(async () => {
    try {
      await replayPendingItems().catch(recordSendError);
      store.setState({ sendError: null });
    } finally {
      if (!store.getState().isOffline) [...uploads, pull].forEach((loop) => void loop.run());
    }
  });

  function requestPull(): void {
    const { pendingUploadCount, sendError } = store.getState();
    if (replay.isRunning()) void replay.run();
    else if (pendingUploadCount > 0 && !sendError) pull.schedule(UPLOAD_PULL_DELAY_MS);
    else void pull.run();
  }

  return {
    replay,
    pull,
    requestPull,
    async stop() {
      await Promise.all([replay, pull, ...uploads].map((loop) => loop.stop()));
    },
  };
}

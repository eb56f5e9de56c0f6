import { createReplayer } from './outbox/replay';
import { uploadNextPhoto } from './outbox/upload';
import type { Puller } from './pull/puller';
import { createRetryLoop, type RetryLoop } from './retryLoop';
import type { SyncContext } from './syncContext';

const CONCURRENT_UPLOAD_COUNT = 2;

/** Replay, uploads and pull run independently, so that none waits for another's bytes. */
export interface SyncLoops {
  /** Starts the uploads and a pull after each run that reached the API. */
  replay: RetryLoop;
  pull: RetryLoop;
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
        void pull.run();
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

  return {
    replay,
    pull,
    async stop() {
      await Promise.all([replay, pull, ...uploads].map((loop) => loop.stop()));
    },
  };
}

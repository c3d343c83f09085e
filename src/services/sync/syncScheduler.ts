import { createStore, type StoreApi } from 'zustand/vanilla';

import { SyncError, type SyncStore } from '../../adapters/syncStore';
import { countPendingChanges } from '../../database/syncRepository';
import { combineSubscriptions, type Unsubscribe } from '../../domain/emitter';
import { memoizeByReference } from '../../domain/memoize';
import { createTaskQueue } from '../../domain/taskQueue';
import type { ServiceContext } from '../serviceContext';
import { updateSettings } from '../updateSettings';
import { adoptCurrentAccount, retryQuarantinedRecords, runSyncCycle } from './syncCycle';
import type { SyncProgress } from './syncStatus';

const CHANGE_DEBOUNCE_MS = 1000;
const POLL_INTERVAL_MS = 20_000;
const SLOW_REQUEST_MS = 5000;
const INITIAL_BACKOFF_MS = 5000;
const MAX_BACKOFF_MS = 300_000;

/** Decides when sync cycles run, runs one at a time, and publishes their progress. */
class SyncScheduler {
  readonly progressStore: StoreApi<SyncProgress>;
  private readonly taskQueue = createTaskQueue();
  private queuedCycle: Promise<void> | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isStarted = false;
  private hasRetriedQuarantine = false;
  private failureCount = 0;
  /** The end of the server's retry-after period, which no trigger overrides. */
  private earliestRetryTime = 0;

  constructor(private readonly context: ServiceContext) {
    this.progressStore = createStore<SyncProgress>(() => ({
      status: context.syncStore ? 'ready' : 'unsupported',
      isSyncing: false,
      isRestoring: false,
      pendingCount: 0,
    }));
  }

  start(): Unsubscribe {
    const { syncStore, recordChanges, appState, network } = this.context;
    if (!syncStore) return () => undefined;
    this.isStarted = true;
    void this.syncNow();
    return combineSubscriptions(
      recordChanges.subscribe(({ origin }) => {
        if (origin === 'local') this.handleLocalChange();
      }),
      // Leaving the foreground also syncs, to upload a change made just before.
      appState.subscribe((isActive) => {
        if (isActive || this.progressStore.getState().pendingCount > 0) void this.syncNow();
      }),
      network.subscribe(() => void this.syncNow()),
      () => {
        this.isStarted = false;
        clearTimeout(this.timer);
      },
    );
  }

  /** Resolves after a cycle that began after this call. Failures appear in `progressStore`. */
  syncNow(): Promise<void> {
    this.queuedCycle ??= this.taskQueue.enqueueTask(() => {
      this.queuedCycle = null;
      return this.runCycle({ adoptAccount: false });
    });
    return this.queuedCycle;
  }

  /** Ends an `accountChanged` or `remoteDataDeleted` pause, after the user has agreed. */
  resumeSync(): Promise<void> {
    return this.taskQueue.enqueueTask(() => this.runCycle({ adoptAccount: true }));
  }

  private handleLocalChange(): void {
    void this.refreshPendingCount();
    if (this.failureCount === 0) this.scheduleCycle(CHANGE_DEBOUNCE_MS);
  }

  private scheduleCycle(delayMs: number): void {
    clearTimeout(this.timer);
    if (!this.isStarted) return;
    this.timer = setTimeout(() => {
      if (this.context.appState.isActive()) void this.syncNow();
    }, delayMs);
  }

  private async runCycle({ adoptAccount }: { adoptAccount: boolean }): Promise<void> {
    const { context } = this;
    if (!context.syncStore) return;
    const remainingDelayMs = this.earliestRetryTime - context.clock.getNow();
    if (remainingDelayMs > 0) return this.scheduleCycle(remainingDelayMs);

    // Scheduled first, so that a local change during this cycle can bring the next one forward.
    this.scheduleCycle(POLL_INTERVAL_MS);
    this.progressStore.setState({ isSyncing: true });
    try {
      if (!this.hasRetriedQuarantine) await retryQuarantinedRecords(context);
      this.hasRetriedQuarantine = true;
      if (!(await context.network.isOnline())) throw new SyncError('offline');
      const store = this.observeStore(context.syncStore);
      if (adoptAccount) await adoptCurrentAccount(context, store);
      await runSyncCycle(context, store);
      await updateSettings(context, {
        lastSyncAt: context.clock.getNow(),
        dismissedSyncStatus: null,
      });
      this.failureCount = 0;
      this.progressStore.setState({ status: 'ready', isRestoring: false });
    } catch (error) {
      this.handleFailure(error instanceof SyncError ? error : new SyncError('unavailable'));
    }
    await this.refreshPendingCount();
    this.progressStore.setState({ isSyncing: false });
  }

  private handleFailure({ reason, retryAfterMs }: SyncError): void {
    const status = reason === 'cursorExpired' ? 'unavailable' : reason;
    this.progressStore.setState({ status });
    this.earliestRetryTime = retryAfterMs > 0 ? this.context.clock.getNow() + retryAfterMs : 0;
    // The other statuses end when the user acts, which polling notices promptly.
    const isTransient = status === 'offline' || status === 'unavailable';
    this.failureCount = isTransient ? this.failureCount + 1 : 0;
    if (isTransient) {
      const backoffMs = INITIAL_BACKOFF_MS * 2 ** (this.failureCount - 1);
      this.scheduleCycle(Math.max(Math.min(backoffMs, MAX_BACKOFF_MS), retryAfterMs));
    }
  }

  /** Returns `store` with the effects of its requests on `progressStore`. */
  private observeStore(store: SyncStore): SyncStore {
    return {
      getStatus: () => this.reportIfSlow(store.getStatus()),
      recreateStore: () => this.reportIfSlow(store.recreateStore()),
      pushRecords: (records) => this.reportIfSlow(store.pushRecords(records)),
      pullChanges: async (since) => {
        const page = await this.reportIfSlow(store.pullChanges(since));
        const isFirstSync = this.context.settingsStore.getState().lastSyncAt === null;
        const isRestoring = isFirstSync && page.hasMore;
        this.progressStore.setState(
          isRestoring ? { isRestoring, status: 'ready' } : { isRestoring },
        );
        return page;
      },
    };
  }

  private reportIfSlow<Result>(request: Promise<Result>): Promise<Result> {
    const timer = setTimeout(
      () => this.progressStore.setState({ status: 'offline' }),
      SLOW_REQUEST_MS,
    );
    return request.finally(() => clearTimeout(timer));
  }

  /** Keeps the previous count when the database cannot be read. */
  private async refreshPendingCount(): Promise<void> {
    const pendingCount = await this.context.database.read(countPendingChanges).catch(() => null);
    if (pendingCount !== null) this.progressStore.setState({ pendingCount });
  }
}

export const getSyncScheduler = memoizeByReference(
  (context: ServiceContext) => new SyncScheduler(context),
);

import { nanoid } from '@reduxjs/toolkit';
import { AppState } from 'react-native';

import { invalidateServerData } from '@/lib/api/baseApi';
import type { ApiRequest, ApiResult } from '@/lib/api/transport';
import { getBackoffDelayMs } from '@/lib/async/backoff';

import { selectSync } from '../accountSync';
import { selectIsOnline } from '../connectivitySlice';
import type { AppStore } from '../createStore';
import { getCacheScope } from '../persistence/cacheScope';
import type { ResponseCache } from '../persistence/ResponseCache';
import { sendDirectRequest } from '../sessionThunks';
import { watchState } from '../watchState';
import {
  applyEditToLoadedQueries,
  applyEditToStoredResponses,
  createEditContext,
} from './applyEdits';
import { detectConflicts } from './conflicts/detectConflicts';
import { collectKnownValues } from './conflicts/knownValues';
import { editsAdded, editsRemoved, editUpdated, selectAllEdits } from './editQueueSlice';
import { isEditRemoved, readEdits, updateStoredEdits, writeEdit } from './editStorage';
import { isRetryableError } from './isRetryableError';
import { runWithQueueLock } from './queueLock';
import { selectNextEdit, selectPendingEdits, selectUnsentEdits, selectUserId } from './selectors';
import type { EditDefinition, QueuedEdit } from './types';

/** How long a form waits for the server, so that it can show a rejection beside its field. */
const RESPONSE_WAIT_MS = 5_000;
const STORAGE_FAILURE: ApiResult = { error: { status: null, code: 'device_storage_full' } };

/** Stores each edit before sending it, and sends one edit at a time, in order. */
export class EditQueue {
  private readonly waitingForms = new Map<string, (result: ApiResult) => void>();
  private readonly knownEditIds = new Set<string>();
  private isStarted = false;
  private isSending = false;
  private failureCount = 0;
  private lastCreatedAt = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(
    readonly store: AppStore,
    readonly cache: ResponseCache,
  ) {}

  /** Loads the edits that an earlier launch or another browser tab has stored. */
  async restoreEdits(): Promise<void> {
    const edits = await readEdits(this.knownEditIds);
    if (edits.length === 0) return;
    edits.forEach(({ id }) => this.knownEditIds.add(id));
    this.lastCreatedAt = Math.max(this.lastCreatedAt, ...edits.map(({ createdAt }) => createdAt));
    this.store.dispatch(editsAdded(edits));
  }

  /** Returns the function that stops the queue. */
  start(): () => void {
    const { store } = this;
    let previousEdits = selectAllEdits(store.getState());
    const storeChanges = (edits: QueuedEdit[]) => {
      updateStoredEdits(previousEdits, edits);
      previousEdits = edits;
    };
    const subscriptions = [
      watchState(store, selectAllEdits, storeChanges),
      watchState(store, selectUserId, () => this.resumeForUser()),
      watchState(store, selectIsOnline, () => this.sendEdits()),
      watchState(
        store,
        (state) => selectNextEdit(state)?.conflicts,
        () => this.sendEdits(),
      ),
    ];
    // Another browser tab may have resolved the conflict, or the server's value may have changed.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active' && this.findNextEdit()?.conflicts) void this.sendEdits();
    });
    this.isStarted = true;
    this.resumeForUser();
    return () => {
      this.isStarted = false;
      clearTimeout(this.retryTimer);
      appStateSubscription.remove();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }

  /** Resolves to the server's result or, if none arrives promptly, to success without data. */
  async submitEdit(
    endpointName: string,
    definition: EditDefinition<unknown>,
    { editArguments, ...request }: ApiRequest,
  ): Promise<ApiResult> {
    const state = this.store.getState();
    const account = selectSync(state)?.account;
    if (!account) return this.store.dispatch(sendDirectRequest(request));

    this.lastCreatedAt = Math.max(Date.now(), this.lastCreatedAt + 1);
    const context = createEditContext(this, selectPendingEdits(state));
    const edit: QueuedEdit = {
      id: nanoid(),
      createdAt: this.lastCreatedAt,
      userId: account.user_id,
      organizationId: account.organization_id,
      endpointName,
      editArguments,
      request,
      description: definition.describe(editArguments, context),
      recordKeys: definition.listRecordKeys(editArguments),
      derivedFigures: definition.listDerivedFigures?.(editArguments) ?? [],
      knownValues: collectKnownValues({ endpointName, editArguments }, this.store, context),
      status: 'awaited',
    };
    this.knownEditIds.add(edit.id);
    if (!(await writeEdit(edit))) {
      const canSkipQueue = selectIsOnline(state) && !this.findNextEdit();
      return canSkipQueue ? this.store.dispatch(sendDirectRequest(request)) : STORAGE_FAILURE;
    }

    this.store.dispatch(editsAdded([edit]));
    const result = new Promise<ApiResult>((resolve) => this.waitingForms.set(edit.id, resolve));
    const timer = setTimeout(() => this.deferEdit(edit.id), RESPONSE_WAIT_MS);
    void this.sendEdits();
    return result.finally(() => clearTimeout(timer));
  }

  /** Another user's edits, left by an expired session, are discarded. */
  private resumeForUser(): void {
    const userId = selectUserId(this.store.getState());
    if (!userId) return;
    const otherEdits = selectAllEdits(this.store.getState()).filter(
      (edit) => edit.userId !== userId,
    );
    if (otherEdits.length > 0) this.store.dispatch(editsRemoved(otherEdits.map(({ id }) => id)));
    void this.sendEdits();
  }

  private findNextEdit(): QueuedEdit | undefined {
    return selectNextEdit(this.store.getState());
  }

  private findEdit(editId: string): QueuedEdit | undefined {
    return this.store.getState().editQueue.entities[editId];
  }

  private async sendEdits(): Promise<void> {
    if (this.isSending) return;
    this.isSending = true;
    clearTimeout(this.retryTimer);
    await runWithQueueLock(() => this.drainQueue());
  }

  private async drainQueue(): Promise<void> {
    // An edit left by a closed tab must precede the newer ones of this tab, or it would undo them.
    await this.restoreEdits();
    const checkedIds = new Set<string>();
    let hasSettledPendingEdit = false;

    for (let edit = this.findNextEdit(); edit; edit = this.findNextEdit()) {
      if (!this.isStarted || !selectIsOnline(this.store.getState())) break;
      if (edit.status === 'pending' && !checkedIds.has(edit.id)) {
        if (await this.checkPendingEdits(checkedIds)) continue;
        this.scheduleRetry();
        break;
      }
      if (edit.conflicts) break;
      const result = await this.sendEdit(edit);
      if (!this.isStarted) break;
      if (result.error && isRetryableError(result.error)) {
        this.scheduleRetry();
        break;
      }
      this.failureCount = 0;
      hasSettledPendingEdit ||= !this.waitingForms.has(edit.id);
      this.settleEdit(edit, result);
    }

    this.isSending = false;
    [...this.waitingForms.keys()].forEach((editId) => this.deferEdit(editId));
    if (hasSettledPendingEdit) this.store.dispatch(invalidateServerData());
  }

  /** Detects conflicts and adds the edits to `checkedIds`. Resolves to false if a request failed. */
  private checkPendingEdits(checkedIds: Set<string>): Promise<boolean> {
    const edits = selectUnsentEdits(this.store.getState()).filter(
      ({ status }) => status === 'pending',
    );
    edits.forEach(({ id }) => checkedIds.add(id));
    return detectConflicts(edits, this.store);
  }

  private scheduleRetry(): void {
    if (!this.isStarted) return;
    const delayMs = getBackoffDelayMs(this.failureCount++);
    this.retryTimer = setTimeout(() => void this.sendEdits(), delayMs);
  }

  private async sendEdit(edit: QueuedEdit): Promise<ApiResult> {
    // Another browser tab may have sent it already, and this user may have signed out meanwhile.
    if (await isEditRemoved(edit.id)) return { data: null };
    if (this.findNextEdit()?.id !== edit.id) return { error: { status: null, code: 'canceled' } };
    const result = await this.store.dispatch(sendDirectRequest(edit.request, edit.organizationId));
    const isAlreadyDeleted =
      edit.request.method === 'DELETE' && result.error?.code === 'record_not_found';
    return isAlreadyDeleted ? { data: null } : result;
  }

  private settleEdit(edit: QueuedEdit, result: ApiResult): void {
    const resolveForm = this.waitingForms.get(edit.id);
    this.waitingForms.delete(edit.id);
    resolveForm?.(result);
    if (!this.findEdit(edit.id)) return;

    if (result.error && !resolveForm) {
      const changes = { status: 'rejected', error: result.error } as const;
      this.store.dispatch(editUpdated({ id: edit.id, changes }));
      return;
    }
    const { session } = this.store.getState();
    const scope = session.organizationId === edit.organizationId && getCacheScope(session);
    if (!result.error && scope) applyEditToStoredResponses(edit, this, scope);
    this.store.dispatch(editsRemoved([edit.id]));
  }

  /** Lets the edit's form close, and shows the edit as pending. */
  private deferEdit(editId: string): void {
    const resolveForm = this.waitingForms.get(editId);
    if (!resolveForm) return;
    this.waitingForms.delete(editId);
    const context = createEditContext(this, selectPendingEdits(this.store.getState()));
    this.store.dispatch(editUpdated({ id: editId, changes: { status: 'pending' } }));
    const edit = selectPendingEdits(this.store.getState()).find(({ id }) => id === editId);
    if (edit) applyEditToLoadedQueries(edit, this.store, context);
    resolveForm({ data: null });
  }
}

import type { UnknownAction } from '@reduxjs/toolkit';

import { baseApi } from '@/lib/api/baseApi';

import { selectSync } from '../accountSync';
import type { AppStore } from '../createStore';
import type { ResponseCache } from '../persistence/ResponseCache';
import { listLoadedQueries } from './loadedQueries';
import { findEditDefinition } from './queueableEndpoints';
import type { EditContext, QueuedEdit } from './types';

interface Sources {
  store: AppStore;
  cache: Pick<ResponseCache, 'listResponses'>;
}

type Patch = (response: unknown, editArguments: unknown, context: EditContext) => void;
type UpdateQueryData = (
  endpointName: string,
  queryArguments: unknown,
  updateData: (data: unknown) => void,
) => UnknownAction;

function getPatches(edit: QueuedEdit): Record<string, Patch | undefined> {
  return (findEditDefinition(edit.endpointName)?.patches ?? {}) as Record<string, Patch>;
}

export function createEditContext(sources: Sources, earlierEdits: QueuedEdit[]): EditContext {
  const { store, cache } = sources;
  const marketplaces = selectSync(store.getState())?.marketplaces ?? [];
  const listResponses = (endpointName: string) =>
    cache
      .listResponses(endpointName)
      .map((response) => applyEdits(response, endpointName, earlierEdits, sources));
  return { marketplaces, listResponses } as EditContext;
}

/** Mutates and returns a response of `endpointName`, so that it shows `edits`. */
export function applyEdits(
  response: unknown,
  endpointName: string,
  edits: QueuedEdit[],
  sources: Sources,
): unknown {
  edits.forEach((edit, index) => {
    const patch = getPatches(edit)[endpointName];
    patch?.(response, edit.editArguments, createEditContext(sources, edits.slice(0, index)));
  });
  return response;
}

/** Keeps an accepted edit visible if the connection is lost before its queries are refetched. */
export function applyEditToStoredResponses(
  edit: QueuedEdit,
  sources: Sources & { cache: ResponseCache },
  scope: string,
) {
  const { cache } = sources;
  for (const endpointName of Object.keys(getPatches(edit))) {
    for (const key of cache.listKeys(endpointName)) {
      const response = applyEdits(cache.getResponse(key), endpointName, [edit], sources);
      cache.setResponse(scope, key, endpointName, response);
    }
  }
}

/** Shows a pending edit at once, without waiting for the refetch that follows a mutation. */
export function applyEditToLoadedQueries(edit: QueuedEdit, store: AppStore, context: EditContext) {
  const updateQueryData = baseApi.util.updateQueryData as unknown as UpdateQueryData;
  for (const query of listLoadedQueries(store.getState())) {
    const patch = getPatches(edit)[query.sourceEndpointName];
    if (!patch) continue;
    store.dispatch(
      updateQueryData(query.endpointName, query.queryArguments, (data) => {
        for (const response of query.getResponses(data))
          patch(response, edit.editArguments, context);
      }),
    );
  }
}

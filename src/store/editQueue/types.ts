import type { ApiError } from '@/lib/api/apiError';
import type { api, MarketplaceState } from '@/lib/api/generated';
import type { ApiRequest } from '@/lib/api/transport';

type Endpoints = typeof api.endpoints;
export type EndpointName = keyof Endpoints;
export type ArgumentsOf<Name extends EndpointName> = Endpoints[Name]['Types']['QueryArg'];
type ResponseOf<Name extends EndpointName> = Endpoints[Name]['Types']['ResultType'];

/** A group of figures that only the server can recompute after an edit. */
export type DerivedFigure = 'profit' | 'netProfit' | 'restock';

export interface EditContext {
  marketplaces: MarketplaceState[];
  /** The stored responses of an endpoint, with the earlier edits applied. */
  listResponses<Name extends EndpointName>(endpointName: Name): ResponseOf<Name>[];
}

export interface EditDefinition<Arguments> {
  /** The edit in the seller's words, for the list of unsent and rejected changes. */
  describe: (editArguments: Arguments, context: EditContext) => string;
  /** The records that show a pending mark, such as `product:7`. */
  listRecordKeys: (editArguments: Arguments) => string[];
  listDerivedFigures?: (editArguments: Arguments) => DerivedFigure[];
  /** By query endpoint: mutates its response to show the edit. Each must be idempotent. */
  patches: {
    [Name in EndpointName]?: (
      response: ResponseOf<Name>,
      editArguments: Arguments,
      context: EditContext,
    ) => void;
  };
}

export type EditDefinitions = { [Name in EndpointName]?: EditDefinition<ArgumentsOf<Name>> };

export type FieldValue = string | number | null;

/** A field that an edit overwrites, and that has another value on the server by now. */
export interface FieldConflict {
  key: string;
  label: string;
  editedText: string;
  serverText: string;
  serverValue: FieldValue;
  /** False if the edit has no `knownValues` for the field, so `serverValue` may predate it. */
  isServerValueNewer: boolean;
}

export interface QueuedEdit {
  id: string;
  /** Milliseconds since the epoch, made strictly increasing. It orders the queue. */
  createdAt: number;
  userId: string;
  organizationId: number;
  endpointName: string;
  editArguments: unknown;
  request: ApiRequest;
  description: string;
  recordKeys: string[];
  derivedFigures: DerivedFigure[];
  /** `awaited`: its form still waits for the response. `rejected`: kept only to be explained. */
  status: 'awaited' | 'pending' | 'rejected';
  error?: ApiError;
  /**
   * By field key: the values that the edit may overwrite, because the user saw or entered them.
   * Absent in the edits that version 1.0.0 stored.
   */
  knownValues?: Record<string, FieldValue[]>;
  /** Present until the user resolves them. They block this edit and the edits behind it. */
  conflicts?: FieldConflict[];
}

export interface LiveSubscriber {
  token: string;
  organizationId: number;
  /** Receives the organization's data version on connecting, and whenever it changes. */
  onVersion(version: number): void;
  /** `isAccessDenied`: the session has ended, or the user has left the organization. */
  onDisconnect(isAccessDenied: boolean): void;
}

export interface LiveUpdateService {
  /** Stays connected until the returned function is called. */
  subscribe(subscriber: LiveSubscriber): () => void;
}

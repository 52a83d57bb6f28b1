export interface Network {
  /** True until the phone knows otherwise. */
  isOnline: () => boolean;
  /** Returns a function that stops listening. */
  subscribe: (listener: (online: boolean) => void) => () => void;
}

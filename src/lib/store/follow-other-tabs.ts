import type { AppStore } from './create-store';

/** A phone runs one copy of the app, so only the web variant has anything to follow. */
export function followOtherTabs(_store: AppStore): () => void {
  return () => undefined;
}

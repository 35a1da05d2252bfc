import { createAppStore, type AppStore } from './create-store';

/** The one store, shared by the screens and the background task so that neither overwrites the other. */
export const store: AppStore = createAppStore();

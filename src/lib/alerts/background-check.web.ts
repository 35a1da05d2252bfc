import type { AppStore } from '@/lib/store/create-store';

/** A browser runs nothing once the tab is closed. */
export function setUpBackgroundCheck(_store: AppStore): void {}

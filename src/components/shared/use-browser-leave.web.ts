import { useEffect } from 'react';

/** Stops a browser's Back and reload, which the navigator learns of only when it is too late. */
export function useBrowserLeave(isGuarded: boolean, onBack: () => void): void {
  useEffect(() => {
    if (!isGuarded) return undefined;
    const listening = new AbortController();
    const options = { signal: listening.signal };

    function stopBack(event: NavigateEvent): void {
      // The app's own Back moves through the history too, and has asked already.
      if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
      event.preventDefault();
      onBack();
    }

    window.addEventListener('beforeunload', (event) => event.preventDefault(), options);
    window.navigation?.addEventListener('navigate', stopBack, options);
    return () => listening.abort();
  }, [isGuarded, onBack]);
}

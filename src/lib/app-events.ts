import { addNetworkStateListener, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { shallowEqual } from 'react-redux';

export type Unsubscribe = () => void;

/** Tells when the app comes to the front or leaves it. */
export function onForegroundChange(listener: (isInFront: boolean) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    // iOS is `inactive` under a system prompt or the app switcher, and keeps running.
    if (state !== 'inactive') listener(state === 'active');
  });
  return () => subscription.remove();
}

/** A hint that the relay may be reachable again; only a call can tell. */
export function onReconnect(listener: () => void): Unsubscribe {
  let known: NetworkState | undefined;
  const subscription = addNetworkStateListener((state) => {
    // Android reports the same state again whenever the signal's strength or speed changes.
    const isNews = !shallowEqual(state, known);
    known = state;
    if (isNews && state.isConnected) listener();
  });
  return () => subscription.remove();
}

export function unsubscribeAll(...subscriptions: Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

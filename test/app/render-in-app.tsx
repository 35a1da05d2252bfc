import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { AppProviders } from '@/components/shell/AppProviders';

import { launchStore } from './launch-store';
import type { StoreSeed } from './storage-entries';

export async function renderInApp(element: ReactElement, seed: StoreSeed = {}) {
  const store = await launchStore(seed);
  render(<AppProviders store={store}>{element}</AppProviders>);
  return store;
}

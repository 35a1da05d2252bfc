import { Appearance } from 'react-native';

import type { Scheme } from './palette';

export function applySchemeToSystem(choice: Scheme | 'system'): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}

import { selectionAsync } from 'expo-haptics';

import { reportAs } from './report';

export function hapticTick(): void {
  selectionAsync().catch(reportAs('Haptics failed'));
}

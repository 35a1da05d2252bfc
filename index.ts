import 'expo-router/entry';

import { setUpBackgroundCheck } from '@/lib/alerts/background-check';
import { store } from '@/lib/store/store';

setUpBackgroundCheck(store);

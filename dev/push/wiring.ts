import { createLocalChannel } from './local-channel';

const setting = process.env.EXPO_PUBLIC_STAND_INS;

/** Takes the place of `src/lib/push/wiring.ts`. `EXPO_PUBLIC_STAND_INS=denied` or `=askable` starts it so. */
export const pushChannel = createLocalChannel(
  setting === 'denied' || setting === 'askable' ? setting : 'granted',
);

// For the debugger's console: `localPush.setPermission('denied')`, `.changeToken('x')`, `.tap()`.
Object.assign(globalThis, { localPush: pushChannel });

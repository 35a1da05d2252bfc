import { useEffect } from 'react';

import { onForegroundChange } from '@/lib/app-events';
import { reportAs } from '@/lib/report';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';

import { permissionAsked } from './push-slice';
import { permissionRead } from './push-status-slice';
import { pushChannel } from './wiring';

export interface PermissionControl {
  /** `unknown` only until the system has answered. */
  status: 'unknown' | 'unasked' | 'granted' | 'denied';
  /** Shows the system's prompt while it can, and else its settings. Null in a browser, which has neither then. */
  change: (() => void) | null;
}

/** Whether notifications are allowed, read again whenever the app returns to the front. */
export function usePushPermission(): PermissionControl {
  const dispatch = useAppDispatch();
  const permission = useAppSelector((state) => state.pushStatus.permission);
  const wasAsked = useAppSelector((state) => state.push.wasPermissionAsked);

  useEffect(() => {
    function read(isInFront: boolean): void {
      if (!isInFront) return;
      pushChannel
        .getPermission()
        .then((answer) => dispatch(permissionRead(answer)), reportAs('Could not read the permission'));
    }
    read(true);
    return onForegroundChange(read);
  }, [dispatch]);

  function ask(): void {
    pushChannel.requestPermission().then((answer) => {
      dispatch(permissionRead(answer));
      dispatch(permissionAsked());
    }, reportAs('Could not ask for the permission'));
  }

  if (permission === null) return { status: 'unknown', change: null };
  if (permission === 'askable') return { status: wasAsked ? 'denied' : 'unasked', change: ask };
  const open = pushChannel.openSystemSettings;
  return {
    status: permission,
    change: open && (() => void open().catch(reportAs('Could not open settings'))),
  };
}

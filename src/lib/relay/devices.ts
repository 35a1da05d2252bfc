import { alertsReplySchema, type Alert } from '@kkachi/contract/alert';
import { LIMITS } from '@kkachi/contract/limits';
import { rulesReplySchema, type RelayRule } from '@kkachi/contract/rule';
import { z, type ZodType } from 'zod';

import type { Identity } from '@/lib/identity/identity';

import { RelayFailure, type FailureCode } from './relay-failure';
import { callRelay, type RelayCall } from './transport';

type DeviceCall = Omit<RelayCall, 'deviceId' | 'secret'>;

function ask<Reply>({ deviceId, secret }: Identity, call: DeviceCall, reply: ZodType<Reply>): Promise<Reply> {
  return callRelay({ ...call, path: `/devices/${deviceId}${call.path}`, deviceId, secret }, reply);
}

async function tell(identity: Identity, call: DeviceCall): Promise<void> {
  await ask(identity, call, z.unknown());
}

export function failedWith(error: unknown, ...codes: FailureCode[]): boolean {
  return error instanceof RelayFailure && codes.includes(error.code);
}

export function putDevice(identity: Identity, pushToken: string): Promise<void> {
  return tell(identity, { method: 'PUT', path: '', body: { pushToken } });
}

export function deleteDevice(identity: Identity): Promise<void> {
  return tell(identity, { method: 'DELETE', path: '' });
}

export async function fetchRules(identity: Identity): Promise<RelayRule[]> {
  return (await ask(identity, { method: 'GET', path: '/rules' }, rulesReplySchema)).rules;
}

export function putRule(identity: Identity, { id, ...body }: RelayRule): Promise<void> {
  return tell(identity, { method: 'PUT', path: `/rules/${id}`, body });
}

export function deleteRule(identity: Identity, ruleId: string): Promise<void> {
  return tell(identity, { method: 'DELETE', path: `/rules/${ruleId}` });
}

/** The relay holds the call for up to `wait` seconds while the inbox is empty. */
export async function fetchAlerts(identity: Identity, wait: number, signal?: AbortSignal): Promise<Alert[]> {
  const call: DeviceCall = { method: 'GET', path: '/alerts', params: { wait }, signal };
  return (await ask(identity, call, alertsReplySchema)).alerts;
}

export async function acknowledgeAlerts(identity: Identity, alerts: Alert[]): Promise<void> {
  for (let start = 0; start < alerts.length; start += LIMITS.alertsPerAck) {
    const ids = alerts.slice(start, start + LIMITS.alertsPerAck).map(({ id }) => id);
    await tell(identity, { method: 'POST', path: '/alerts/ack', body: { ids } });
  }
}

export function postTestAlert(identity: Identity): Promise<void> {
  return tell(identity, { method: 'POST', path: '/alerts/test' });
}

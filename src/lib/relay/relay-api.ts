import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { ZodType } from 'zod';

import { getIdentity } from '@/lib/identity/identity';
import { newId } from '@/lib/new-id';
import { report } from '@/lib/report';

import { toRelayFailure, type FailureCode } from './relay-failure';
import { callRelay, type RelayCall } from './transport';

interface PublicCall extends Pick<RelayCall, 'method' | 'path' | 'params' | 'body'> {
  reply: ZodType;
}

export interface QueryFailure {
  code: FailureCode;
  message: string;
}

let passingId: string | undefined;

/** The relay keeps nothing under a reader's id, so any will do when the phone's secure store fails. */
async function readerId(): Promise<string> {
  try {
    return (await getIdentity()).deviceId;
  } catch (error) {
    report('Could not read the identity', error);
    return (passingId ??= newId());
  }
}

const baseQuery: BaseQueryFn<PublicCall, unknown, QueryFailure> = async ({ reply, ...call }, { signal }) => {
  try {
    return { data: await callRelay({ ...call, deviceId: await readerId(), signal }, reply) };
  } catch (error) {
    const { code, message } = toRelayFailure(error);
    return { error: { code, message } };
  }
};

/** The routes that need no secret. Each resource adds its endpoints in a file of its own. */
export const relayApi = createApi({
  reducerPath: 'relay',
  baseQuery,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

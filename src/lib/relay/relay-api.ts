import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { ZodType } from 'zod';

import { getIdentity } from '@/lib/identity/identity';

import { toRelayFailure, type FailureCode } from './relay-failure';
import { callRelay, type RelayCall } from './transport';

interface PublicCall extends Pick<RelayCall, 'method' | 'path' | 'params' | 'body'> {
  reply: ZodType;
}

export interface QueryFailure {
  code: FailureCode;
  message: string;
}

const baseQuery: BaseQueryFn<PublicCall, unknown, QueryFailure> = async ({ reply, ...call }, { signal }) => {
  try {
    const { deviceId } = await getIdentity();
    return { data: await callRelay({ ...call, deviceId, signal }, reply) };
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

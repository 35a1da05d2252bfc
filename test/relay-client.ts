import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { alertsReplySchema, type Alert } from '@kkachi/contract/alert';
import { errorReplySchema } from '@kkachi/contract/errors';
import { rulesReplySchema, type RelayRule, type RuleBody } from '@kkachi/contract/rule';

export interface Reply {
  status: number;
  headers: Headers;
  body: unknown;
  /** The error's code, if it is one. */
  code?: string;
}

export function buildRuleBody(overrides: Partial<RuleBody> = {}): RuleBody {
  return {
    includeKeywords: ['charger'],
    excludeKeywords: [],
    minUpvotes: null,
    minComments: null,
    sourceBoardIds: ['ppomppu-ppomppu'],
    adultFilter: true,
    ...overrides,
  };
}

export async function callRelay(url: string, init?: RequestInit): Promise<Reply> {
  const response = await fetch(url, {
    ...init,
    headers: { 'Content-Type': 'application/json', ...init?.headers },
  });
  const body: unknown = await response.json();
  const code = errorReplySchema.safeParse(body).data?.error.code;
  return { status: response.status, headers: response.headers, body, code };
}

/** A phone, as the relay sees it. All but `call` throw when the relay refuses. */
export class TestDevice {
  constructor(
    public relayUrl: string,
    readonly id: string = randomUUID(),
    readonly secret: string = randomUUID(),
  ) {}

  /** A text body is sent as it is. */
  call(method: string, path = '', body?: unknown, headers?: Record<string, string>): Promise<Reply> {
    return callRelay(`${this.relayUrl}/devices/${this.id}${path}`, {
      method,
      headers: { 'X-Device-Id': this.id, Authorization: `Bearer ${this.secret}`, ...headers },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
  }

  private async expectSuccess(method: string, path: string, body?: unknown): Promise<unknown> {
    const reply = await this.call(method, path, body);
    if (reply.code) throw new Error(`${method} ${path}: ${JSON.stringify(reply.body)}`);
    return reply.body;
  }

  async register(): Promise<this> {
    await this.expectSuccess('PUT', '', { pushToken: null });
    return this;
  }

  /** Returns the rule's id. */
  async putRule(overrides: Partial<RuleBody> = {}, id: string = randomUUID()): Promise<string> {
    await this.expectSuccess('PUT', `/rules/${id}`, buildRuleBody(overrides));
    return id;
  }

  async rules(): Promise<RelayRule[]> {
    return rulesReplySchema.parse(await this.expectSuccess('GET', '/rules')).rules;
  }

  async alerts(wait = 0): Promise<Alert[]> {
    return alertsReplySchema.parse(await this.expectSuccess('GET', `/alerts?wait=${wait}`)).alerts;
  }

  async acknowledge(alerts: Pick<Alert, 'id'>[]): Promise<void> {
    await this.expectSuccess('POST', '/alerts/ack', { ids: alerts.map(({ id }) => id) });
  }
}

/** Waits until the relay, which needs a METRICS_PORT, holds exactly this many calls. */
export async function untilHolding({ metricsUrl }: { metricsUrl?: string }, calls: number): Promise<void> {
  const signal = AbortSignal.timeout(40_000);
  for (;;) {
    const metrics = await (await fetch(`${metricsUrl}/metrics`, { signal })).text();
    if (metrics.includes(`\nkkachi_held_connections ${calls}\n`)) return;
    await sleep(20);
  }
}

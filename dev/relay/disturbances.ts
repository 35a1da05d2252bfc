import type { HttpBindings } from '@hono/node-server';
import type { ErrorCode } from '@kkachi/contract/errors';
import type { Context, Next } from 'hono';

import { refusal } from './refusal';

export interface RelayCall {
  method: string;
  /** With its query. */
  path: string;
  deviceId: string | null;
}

export interface Disturbance {
  /** `drop` cuts the connection, `refuse` answers with an error, and `stall` holds the call. */
  kind: 'drop' | 'refuse' | 'stall';
  method?: string;
  /** A part of the path, or a pattern for it. Every call when left out. */
  path?: string | RegExp;
  /** How many calls it affects. All of them when left out. */
  times?: number;
  /** What `refuse` answers with; `unavailable` when left out. */
  code?: ErrorCode;
}

interface Ongoing extends Disturbance {
  times: number;
  ended: Promise<void>;
}

type NodeContext = Context<{ Bindings: HttpBindings }>;

function affects({ method, path = '', times }: Ongoing, call: RelayCall): boolean {
  if (times <= 0 || (method && method.toUpperCase() !== call.method)) return false;
  return typeof path === 'string' ? call.path.includes(path) : path.test(call.path);
}

/** Records every call, and makes the chosen ones go wrong. */
export class Disturbances {
  readonly calls: RelayCall[] = [];
  private readonly enders = new Map<Ongoing, () => void>();

  start(disturbance: Disturbance): () => void {
    let release: () => void;
    const ended = new Promise<void>((resolve) => (release = resolve));
    const ongoing = { ...disturbance, times: disturbance.times ?? Infinity, ended };
    const end = (): void => {
      this.enders.delete(ongoing);
      release();
    };
    this.enders.set(ongoing, end);
    return end;
  }

  clear(): void {
    for (const end of this.enders.values()) end();
    this.calls.length = 0;
  }

  async intercept(c: NodeContext, next: Next): Promise<void> {
    const { pathname, search } = new URL(c.req.url);
    const call = {
      method: c.req.method,
      path: pathname + search,
      deviceId: c.req.header('X-Device-Id') ?? null,
    };
    this.calls.push(call);

    const earlier = [...this.enders.keys()];
    await this.inflict(c, call, earlier);
    await next();
    // A long poll that was already waiting must not slip through an outage that began meanwhile.
    const later = [...this.enders.keys()].filter((ongoing) => !earlier.includes(ongoing));
    await this.inflict(c, call, later);
  }

  private async inflict(c: NodeContext, call: RelayCall, candidates: Ongoing[]): Promise<void> {
    const ongoing = candidates.find((candidate) => affects(candidate, call));
    if (!ongoing) return;
    ongoing.times -= 1;
    if (ongoing.kind === 'stall') return ongoing.ended;
    if (ongoing.kind === 'drop') c.env.incoming.socket.destroy();
    throw refusal(ongoing.code ?? 'unavailable', 'The stand-in was told to refuse this call');
  }
}

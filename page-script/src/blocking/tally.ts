import { MESSAGE_LIMITS } from '../../message-limits';
import type { Send } from '../channel';

const REPORT_DELAY_MS = 100;

/** Makes the function that counts a stopped request. A burst of them is reported as one message. */
export function createTally(send: Send): (host: string) => void {
  const counts = new Map<string, number>();
  let total = 0;
  let reported = 0;

  function report(): void {
    reported = total;
    const hosts = Array.from(counts, ([host, count]) => ({ host, count })).sort((a, b) => b.count - a.count);
    send({ type: 'blocked', total, hosts });
  }

  return (name) => {
    const host = name.slice(-MESSAGE_LIMITS.hostLength);
    if (total === reported) setTimeout(report, REPORT_DELAY_MS);
    total += 1;
    if (counts.has(host) || counts.size < MESSAGE_LIMITS.hosts) counts.set(host, (counts.get(host) ?? 0) + 1);
  };
}

import { startMemoryRelay } from './memory-relay';

async function main(): Promise<void> {
  const { url } = await startMemoryRelay({ port: Number(process.env.PORT ?? 8787), host: process.env.HOST });

  console.log(`In-memory relay at ${url}`);
  console.log(`Point the app at it:  EXPO_PUBLIC_RELAY_URL=${url}`);
  console.log(`Emit a post:          npm run emit -- "USB-C charger" --upvotes 42 --to ${url}`);
}

void main();

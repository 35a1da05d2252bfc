import { ensureBrowser } from '../tools/ensure-browser';
import { runTool } from '../tools/run-tool';

// Every suite runs even after one fails, so that a single run shows everything that is wrong.
const passed = {
  'relay, contract and tools': runTool(['vitest', 'run']),
  app: runTool(['jest']),
  browser: false,
};
try {
  ensureBrowser();
  passed.browser = runTool(['playwright', 'test']);
} catch (error) {
  console.error((error as Error).message);
}

for (const [suite, hasPassed] of Object.entries(passed)) {
  console.log(`${hasPassed ? 'passed' : 'FAILED'}  ${suite} tests`);
  if (!hasPassed) process.exitCode = 1;
}

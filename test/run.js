import { startEmulators } from '../dev/run/emulators.js';
import { runScript, runToSuccess } from '../dev/run/lifecycle.js';
import { buildApp, serveApp } from './support/serveApp.js';
import { testStack } from './support/testStack.js';

// node test/run.js all|jest|e2e [arguments for Jest or Playwright]
const [suite, ...args] = process.argv.slice(2);

await runScript(async () => {
  await Promise.all([startEmulators(testStack), suite !== 'jest' && buildApp()]);
  if (suite !== 'e2e') await runToSuccess('jest', args);
  if (suite !== 'jest') {
    await serveApp();
    await runToSuccess('playwright', ['test', ...args]);
  }
});

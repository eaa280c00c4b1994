import { test } from '@playwright/test';

import { PYTHON_PATH, runCommand } from '../../dev/serverCommands';

test('seed the demo hospital', () => {
  test.setTimeout(600_000);
  runCommand(PYTHON_PATH, '-m', 'dev.demo');
});

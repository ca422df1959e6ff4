import { test } from 'vitest';

import { checkAgainstMoneyModel } from '../support/money-model';
import { serverForFile } from '../support/servers';

const server = serverForFile();

test('under random operations, each sent twice, money is conserved and every entry follows from the one before', () =>
  checkAgainstMoneyModel(server, { seed: 2027, numRuns: 15 }));

import { randomUUID } from 'node:crypto';

import { prepareDatabase } from '../../dev/server/local-database';

export const newDatabase = () => prepareDatabase(`pataca_test_${randomUUID().slice(0, 8)}`);

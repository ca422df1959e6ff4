import { randomUUID } from 'node:crypto';

import { createDatabase, prepareDatabase } from '../../dev/server/local-database';

const newName = () => `pataca_test_${randomUUID().slice(0, 8)}`;

export const newDatabase = () => prepareDatabase(newName());
export const newEmptyDatabase = () => createDatabase(newName());

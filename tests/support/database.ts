import { randomUUID } from 'node:crypto';

import { createDatabase, prepareDatabase } from '../../dev/server/local-database';

export const newDatabaseName = () => `pataca_test_${randomUUID().slice(0, 8)}`;

export const newDatabase = () => prepareDatabase(newDatabaseName());
export const newEmptyDatabase = () => createDatabase(newDatabaseName());

import { DataTypes, type Sequelize } from 'sequelize';

import type { ModelOf } from '../../platform/database/select';

import type { UploadRecord } from './upload.repository';

export function uploadModel(sequelize: Sequelize): ModelOf<UploadRecord> {
  return sequelize.define('uploads', {
    id: { type: DataTypes.UUID, primaryKey: true },
    childId: DataTypes.UUID,
    kind: DataTypes.TEXT,
    contentType: DataTypes.TEXT,
    seconds: DataTypes.DOUBLE,
    fingerprint: DataTypes.TEXT,
    content: DataTypes.BLOB,
    uploadedAt: DataTypes.DATE,
  });
}

import { DataTypes, type Sequelize } from 'sequelize';

import type { PurchaseRecord } from '../../core/ledger/ledger.repository';
import type { ModelOf } from '../../platform/database/select';

export function purchaseModel(sequelize: Sequelize): ModelOf<PurchaseRecord> {
  return sequelize.define('purchases', {
    id: { type: DataTypes.UUID, primaryKey: true },
    issuerEventId: DataTypes.TEXT,
    childId: DataTypes.UUID,
    cardId: DataTypes.UUID,
    merchantName: DataTypes.TEXT,
    mcc: DataTypes.TEXT,
    category: DataTypes.TEXT,
    channel: DataTypes.TEXT,
    country: DataTypes.TEXT,
    amountCents: DataTypes.BIGINT,
    originalAmount: DataTypes.BIGINT,
    originalCurrency: DataTypes.TEXT,
    status: DataTypes.TEXT,
    declineReason: DataTypes.TEXT,
    reversedCents: DataTypes.BIGINT,
  });
}

import { literal, Op, type Sequelize } from 'sequelize';

import { rowOf } from '../../platform/database/select';

import { uploadModel } from './upload.model';
import type { UploadRepository } from './upload.repository';

const UNATTACHED = literal(`
  NOT EXISTS (SELECT FROM justifications WHERE "audioId" = uploads.id)
  AND NOT EXISTS (SELECT FROM justifications WHERE "photoId" = uploads.id)`);

export function sequelizeUploads(sequelize: Sequelize): UploadRepository {
  const uploads = uploadModel(sequelize);
  return {
    async add(upload) {
      await uploads.create(upload, { returning: false });
    },
    find: (id) => uploads.findByPk(id, { attributes: { exclude: ['content'] } }).then(rowOf),
    content: async (id) => rowOf(await uploads.findByPk(id))?.content ?? null,
    async renew(id, uploadedAt) {
      await uploads.update({ uploadedAt }, { where: { id } });
    },
    async removeUnattached(which) {
      const chosen = 'ids' in which ? { id: which.ids } : { uploadedAt: { [Op.lt]: which.uploadedBefore } };
      await uploads.destroy({ where: { [Op.and]: [chosen, UNATTACHED] } });
    },
  };
}

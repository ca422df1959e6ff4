import type { Sequelize } from 'sequelize';

import { pageLimit, selectAll, selectOne } from '../../platform/database/select';
import { justificationColumn } from '../justifications/sequelize-justification.repository';

import { requestModel } from './request.model';
import type { RequestRepository } from './request.repository';

export const FULL_REQUESTS = `SELECT requests.*, ${justificationColumn('request', 'requests')} FROM requests`;

// A page from each child's index, then merged, so that old requests are never read.
const PAGE = `
  SELECT page.* FROM children, LATERAL (
    ${FULL_REQUESTS}
    WHERE "childId" = children.id AND ($3::text IS NULL OR status = $3) AND ($4::bigint IS NULL OR position < $4)
    ORDER BY position DESC ${pageLimit('$5')}
  ) page
  WHERE "guardianId" = $1 AND ($2::uuid IS NULL OR children.id = $2)
  ORDER BY position DESC LIMIT $5`;

export function sequelizeRequests(sequelize: Sequelize): RequestRepository {
  const requests = requestModel(sequelize);
  return {
    async add(request) {
      await requests.create(request);
    },
    find: (id) => selectOne(sequelize, `${FULL_REQUESTS} WHERE id = $1`, [id]),
    list: ({ guardianId, childId }, { status = null, before = null, limit }) =>
      selectAll(sequelize, PAGE, [guardianId, childId, status, before, limit]),
    async update(id, fields) {
      await requests.update(fields, { where: { id } });
    },
  };
}

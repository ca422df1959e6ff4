import type { Core } from '../../core/core';
import { childData } from '../../core/families/child-data';
import { explanations } from '../explanations/explanations';

import { cancelLapsedRequests } from './cancel-lapsed';
import { moneyRequests } from './money-requests';
import { CANCELLED, findRequestToExplain, settleRequests } from './request-changes';
import { Requests } from './request.model';
import { requestRoutes } from './request.routes';
import { RequestService } from './request.service';

export function requests(core: Core): RequestService {
  const service = new RequestService(core);
  service.addKind('money', moneyRequests);
  core.dueWork.add(cancelLapsedRequests(core));
  core.routes.push(...requestRoutes(service));
  core.accounts.addToChildView(({ id }) => ({
    pendingRequestCount: Requests.count({ childId: id, status: 'pending' }),
  }));
  core.serviceOf(explanations).addTarget('request', findRequestToExplain);
  core.onClosing.push((account) => settleRequests(account, {}, CANCELLED));
  core.childData.push(
    childData(Requests, {
      copy: { pagedBy: 'createdAt' },
      erasure: { reason: '', picture: null, guardianReply: null, terms: null },
    }),
  );
  return service;
}

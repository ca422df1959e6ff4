import type { StoredData } from '@pataca/domain';

import { Children } from '../../core/families/child.model';
import { together, type Query } from '../../platform/database/query';
import { found } from '../../platform/refusal';
import { Disputes } from '../disputes/dispute.model';
import { Justifications } from '../explanations/justification.model';
import { Requests } from '../requests/request.model';
import { Uploads } from '../uploads/upload.model';

export function storedData(childId: string): Query<StoredData> {
  return together({
    entryCount: Children.value('lastSequence', { id: childId }).map(found),
    requestCount: Requests.count({ childId }),
    explanationCount: Justifications.count({ childId, targetType: 'entry' }),
    clipCount: Uploads.count({ childId, kind: 'audio' }),
    photoCount: Uploads.count({ childId, kind: 'photo' }),
    openDisputeCount: Disputes.count({ childId, status: 'open' }),
  });
}

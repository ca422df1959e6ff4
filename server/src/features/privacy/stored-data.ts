import type { StoredData } from '@pataca/domain';

import { Children } from '../../core/families/child.model';
import { together, type Query } from '../../platform/database/query';
import { found } from '../../platform/refusal';
import { Disputes } from '../disputes/dispute.model';
import { Uploads } from '../uploads/upload.model';

export function storedData(childId: string): Query<StoredData> {
  return together({
    child: Children.one({ id: childId }).map(found),
    looseClips: Uploads.count({ childId, kind: 'audio', attached: false }),
    loosePhotos: Uploads.count({ childId, kind: 'photo', attached: false }),
    openDisputeCount: Disputes.count({ childId, status: 'open' }),
  }).map(({ child, looseClips, loosePhotos, openDisputeCount }) => ({
    entryCount: child.lastSequence,
    requestCount: child.requestCount,
    explanationCount: child.explanationCount,
    clipCount: child.audioCount + looseClips,
    photoCount: child.photoCount + loosePhotos,
    openDisputeCount,
  }));
}

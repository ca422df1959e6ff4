import type { Erasure } from '@pataca/domain';

import type { Core } from '../../core/core';
import type { Actor } from '../../core/families/access';

import { eraseEverything } from './erase-everything';
import { eraseMedia } from './erase-media';

export async function erase(core: Core, actor: Actor, childId: string, what: Erasure): Promise<void> {
  await (what === 'media' ? eraseMedia : eraseEverything)(core, actor, childId);
  // A backup still holds the data, so whoever restores one must know what to erase again.
  core.log.warn(
    { childId, what, by: actor === 'system' ? 'operator' : 'holder' },
    "A child's data was erased",
  );
}

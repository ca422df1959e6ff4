import type { Child } from '@pataca/domain';

import type { Command } from '@/features/commands/command';
import { childForgotten } from '@/store/family.slice';

export const eraseMedia = ({ id, mediaErasedAt }: Pick<Child, 'id' | 'mediaErasedAt'>): Command => ({
  subject: `media:${id}`,
  childId: id,
  label: (t, name) => t.privacy.media.order(name),
  send: (api, { pinHash }) => api.erase(id, 'media', pinHash),
  removes: { child: { mediaErasedAt } },
});

export const eraseEverything = ({ id }: Pick<Child, 'id'>): Command => ({
  subject: `account:${id}`,
  childId: id,
  label: (t, name) => t.privacy.everything.order(name),
  send: (api, { pinHash }) => api.erase(id, 'everything', pinHash),
  apply: () => (dispatch) => dispatch(childForgotten(id)),
  removes: { child: { id } },
});

export const giveConsent = (childId: string): Command => ({
  subject: `consent:${childId}`,
  childId,
  label: (t, name) => t.privacy.consent.order(name),
  send: (api) => api.editChild(childId, { consent: true }),
  removes: { child: { consentedAt: null } },
});

/** One command, so that a restart between its two calls still tells the guardian that it is not done. */
export const closeAndEraseMedia = (child: Pick<Child, 'id' | 'mediaErasedAt'>): Command => ({
  ...eraseMedia(child),
  subject: `account:${child.id}`,
  label: (t, name) => t.privacy.closeAndErase(name),
  send: (api, { pinHash }) =>
    api.closeChild(child.id, pinHash).then(() => api.erase(child.id, 'media', pinHash)),
  leaves: { child: { status: 'closed' } },
});

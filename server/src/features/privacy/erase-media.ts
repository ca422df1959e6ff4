import type { Core } from '../../core/core';
import type { Actor } from '../../core/families/access';
import type { ChildAccount } from '../../core/ledger/child-account';
import { Entries } from '../../core/ledger/entry.model';
import type { Query, Where } from '../../platform/database/query';
import { found } from '../../platform/refusal';
import { Justifications, NO_MEDIA, type JustificationRecord } from '../explanations/justification.model';
import { Requests } from '../requests/request.model';
import { Uploads } from '../uploads/upload.model';

/** Deleting a file takes the database a while, and the child's card waits for each booking. */
const FILES_AT_ONCE = 20;

type Use = JustificationRecord & { purchaseId: string | null };

function usesOf(file: Where<JustificationRecord>): Query<Use[]> {
  return Justifications.all(file, {
    with: ({ targetId }) => ({ purchaseId: Entries.value('refId', { id: targetId }) }),
  });
}

function takeMediaFrom(account: ChildAccount, { targetType, targetId, purchaseId }: Use): void {
  const { booking, revision } = account;
  booking.update(Justifications, { targetType, targetId }, NO_MEDIA);
  if (targetType === 'entry') account.reviseEntries(found(purchaseId));
  else booking.update(Requests, { id: targetId }, { revision });
}

/** `mediaErasedAt` moves only with the last file, so it never claims more than is true. */
export async function eraseMedia({ ledger }: Core, actor: Actor, childId: string): Promise<void> {
  for (let done = false; !done;)
    done = await ledger.book(
      (booking) => ({
        account: booking.child(actor, childId, 'holder'),
        files: Uploads.all(
          { childId },
          {
            orderBy: 'uploadedAt',
            limit: FILES_AT_ONCE,
            with: ({ id }) => ({ asClip: usesOf({ audioId: id }), asPhoto: usesOf({ photoId: id }) }),
          },
        ),
      }),
      ({ account, files }, booking) => {
        for (const { id, kind, attached, asClip, asPhoto } of files) {
          booking.remove(Uploads, { id });
          if (attached) account.count(`${kind}Count`, -1);
          for (const use of [...asClip, ...asPhoto]) takeMediaFrom(account, use);
        }
        if (files.length === FILES_AT_ONCE) return false;
        account.change({ mediaErasedAt: booking.now });
        return true;
      },
    );
}

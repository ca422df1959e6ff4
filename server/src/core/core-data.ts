import { AVATAR_COLORS } from '@pataca/domain';

import { Mails } from '../platform/mail/mail.model';

import { childData, type ChildData } from './families/child-data';
import { Children } from './families/child.model';
import { Guardianships } from './families/guardianship.model';
import { Entries } from './ledger/entry.model';
import { MATCHES_NO_CALL, Outcomes } from './ledger/outcome.model';
import { RecentMails } from './ledger/recent-mail.model';
import { maySeeTransfer, Transfers } from './ledger/transfer.model';
import { Sessions } from './sessions/session.model';

/** Every `Child` has a date, so an erased account has one that can be no child's. */
const NO_BIRTH_DATE = '1900-01-01';

export const CORE_DATA: ChildData[] = [
  childData(Children, {
    owner: 'id',
    copy: { without: ['rulesSeries'] },
    erasure: {
      firstName: '',
      birthDate: NO_BIRTH_DATE,
      avatarColor: AVATAR_COLORS[0],
      picture: null,
      earlyReader: null,
      allowedCategories: [],
      limits: [],
      passes: [],
      rulesSeries: null,
    },
  }),
  childData(Guardianships, { erasure: { nickname: null } }),
  childData(Entries, { copy: { pagedBy: 'sequence' }, erasure: 'keep' }),
  childData(Transfers, { copy: { pagedBy: 'createdAt', only: maySeeTransfer }, erasure: { note: null } }),
  childData(Sessions, {
    copy: { without: ['tokenDigest', 'nextTokenDigest', 'pinDigest', 'pushToken'] },
    erasure: 'remove',
  }),
  // A fingerprint holds no word, but would confirm a guess at a name or a note.
  childData(Outcomes, { copy: 'nothing', erasure: { fingerprint: MATCHES_NO_CALL, childId: null } }),
  // It has another guardian's address, and may tell of their balance.
  childData(Mails, { owner: 'aboutId', copy: 'nothing', erasure: 'remove' }),
  childData(RecentMails, { erasure: 'remove' }),
];

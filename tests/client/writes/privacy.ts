import {
  closeAndEraseMedia,
  eraseEverything,
  eraseMedia,
  giveConsent,
} from '@/features/privacy/privacy-commands';

import { untilChildIsGone } from '../../support/write-faults';

const mediaIsErased = async ({ child }) => (await child.state()).mediaErasedAt !== null;

export default [
  {
    says: "Record your consent for Luna's data",
    call: 'editChild',
    family: { consent: null },
    command: ({ child }) => giveConsent(child.id),
    onServer: async ({ child }) => (await child.state()).consentedAt !== null,
  },
  {
    says: "Erase Luna's voice clips and photos",
    call: 'erase',
    command: ({ child }) => eraseMedia({ id: child.id, mediaErasedAt: null }),
    onServer: mediaIsErased,
  },
  {
    says: "Close Luna's account and erase the voice clips and photos",
    call: 'erase',
    command: ({ child }) => closeAndEraseMedia({ id: child.id, mediaErasedAt: null }),
    onServer: mediaIsErased,
  },
  {
    says: "Erase all of Luna's data",
    call: 'erase',
    prepare: async ({ guardian, child }) => void (await guardian.post(`/children/${child.id}/close`)),
    ...untilChildIsGone(({ child }) => eraseEverything(child)),
    onServer: async ({ child }) => (await child.state()) === undefined,
  },
];

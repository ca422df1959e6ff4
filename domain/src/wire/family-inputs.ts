import { z } from 'zod';

import { emailField, idField, pairingCodeField } from './fields';
import { newChildInput } from './guardian-inputs';

export const invitationInput = z.object({ email: emailField });

/** An invitation's code has the form of a pairing code. */
export const acceptanceInput = newChildInput.pick({ nickname: true }).extend({ code: pairingCodeField });
export type AcceptanceInput = z.infer<typeof acceptanceInput>;

export const guardianshipPath = z.object({ id: idField, guardianId: idField });

export const erasureInput = z.object({ what: z.enum(['media', 'everything']) });
export type Erasure = z.infer<typeof erasureInput>['what'];

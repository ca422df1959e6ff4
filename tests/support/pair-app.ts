import { sendCommand } from '@/features/commands/send-command';
import { pairThisPhone } from '@/features/pairing/pairing-commands';
import { startPairing } from '@/features/pairing/pairing.service';

/** Pairs as the screens do it. */
export async function pairApp({ dispatch }, code, pin = '1357') {
  return dispatch(sendCommand(pairThisPhone(await dispatch(startPairing(code, pin)), 'Moto G')));
}

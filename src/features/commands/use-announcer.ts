import { useStore } from 'react-redux';

import { showToast } from '@/components/toasts';
import { useTexts } from '@/i18n/use-texts';
import { isSettled, selectCommand, successSeen } from '@/store/commands.slice';
import type { PhoneState } from '@/store/root-reducer';

import { describeCommand } from './describe-command';

/** Says how a command ended. A failure also stays on Home, as does anything that a locked phone could not show. */
export function useAnnouncer(): (subject: string) => void {
  const t = useTexts();
  const store = useStore<PhoneState>();
  return (subject) => {
    const command = selectCommand(store.getState(), subject);
    if (!command || !isSettled(command) || store.getState().session.locked) return;
    showToast(describeCommand(command, t));
    store.dispatch(successSeen(subject));
  };
}

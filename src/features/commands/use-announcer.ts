import { useStore } from 'react-redux';

import { showToast } from '@/components/toasts';
import { useIsStillIn } from '@/hooks/use-is-still-in';
import { useTexts } from '@/i18n/use-texts';
import { isSettled, selectCommand, successSeen } from '@/store/commands.slice';
import type { PhoneState } from '@/store/root-reducer';

import { describeCommand } from './describe-command';

/** Says how a command ended. A failure also stays on Home, as does anything that a locked phone could not show. */
export function useAnnouncer(): (subject: string) => void {
  const t = useTexts();
  const store = useStore<PhoneState>();
  const isStillIn = useIsStillIn();
  return (subject) => {
    const command = selectCommand(store.getState(), subject);
    if (!command || !isSettled(command) || !isStillIn()) return;
    showToast(describeCommand(command, t));
    store.dispatch(successSeen(subject));
  };
}

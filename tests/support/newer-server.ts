/** Rewrites a reply or a socket message as a later release might send it: every listed value is a new one. */
export function fromNewerServer(json) {
  return JSON.stringify(JSON.parse(json), (key, value) => {
    if (key === 'categories') return { ...value, space_travel: true };
    if (key === 'paidByCategory') return { ...value, space_travel: value.snack_bars, snack_bars: 0 };
    if (value?.avatarColor)
      return { ...value, avatarColor: 'plaid', status: 'resting', picture: 'yeti', height: 130 };
    if (value?.nameOnCard) return { ...value, state: 'frozen' };
    if (value?.mcc === '5462') return { ...value, category: 'space_travel', channel: 'wristband' };
    if (value?.mcc) return { ...value, status: 'held', declineReason: value.declineReason && 'curfew' };
    if (value?.kind === 'transfer_in') return { ...value, kind: 'interest' };
    if (value?.direction) return { ...value, direction: 'sideways', status: 'scheduled' };
    if (value?.reason)
      return value.status === 'pending'
        ? { ...value, kind: 'sleepover', picture: 'tent' }
        : { ...value, status: 'postponed' };
    return value;
  });
}

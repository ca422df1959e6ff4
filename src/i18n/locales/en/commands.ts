export const commands = {
  stage: {
    sending: 'Saving…',
    checking: 'Checking',
    unconfirmed: 'Not confirmed',
    done: 'Done',
    failed: 'Not done',
  },
  titled: (stage: string, action: string): string => `${stage}: ${action}`,
  dismiss: 'Dismiss',
};

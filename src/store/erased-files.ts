import type { Thunk } from './phone-store';

/** Nothing says whose a stored file is, so they all go. What the server still has is downloaded again. */
export function removeErasedFiles(): Thunk {
  return async (_dispatch, _getState, { phone: { files }, household, save }) => {
    // A draft's files are among the leftovers, which then wait for the next launch.
    const drafting = household.seats.some(({ store }) => Object.keys(store.getState().drafts).length > 0);
    await Promise.all([files.clearDownloads(), drafting || files.clearLeftovers()]);
    await save();
  };
}

import type { Thunk } from './phone-store';

/** Nothing says whose a stored file is, so they all go. What the server still has is downloaded again. */
export function removeErasedFiles(): Thunk {
  return async (_dispatch, _getState, { phone: { files }, household, save }) => {
    await Promise.all([files.clearDownloads(), household.clearLeftovers()]);
    await save();
  };
}

let openDialogs = 0;

/** Android sends the app to the background under a permission dialog, and the lock must not count that. */
export async function underSystemDialog<Answer>(ask: () => Promise<Answer>): Promise<Answer> {
  openDialogs += 1;
  try {
    return await ask();
  } finally {
    openDialogs -= 1;
  }
}

export function isUnderSystemDialog(): boolean {
  return openDialogs > 0;
}

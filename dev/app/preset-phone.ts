/** What the workbench wants a phone to hold. It comes in the fragment of the frame's address. */
export interface PhonePreset {
  stored: { name: string; value: string }[];
  pin: string;
}

async function typePin(pin: string): Promise<void> {
  for (const digit of pin) {
    let key: HTMLElement | null = null;
    while (!key) {
      await new Promise((resolve) => setTimeout(resolve, 50));
      key = document.querySelector(`[role=button][aria-label="${digit}"]:not([aria-disabled=true])`);
    }
    key.click();
  }
}

/** Swaps all that the phone stores for the preset, if there is one, and then unlocks it as a person would. */
export function applyPreset(phoneName: string): void {
  const given = new URLSearchParams(location.hash.slice(1)).get('preset');
  if (!given) return;
  history.replaceState(null, '', '/');
  const { stored, pin } = JSON.parse(given) as PhonePreset;
  for (const key of Object.keys(localStorage))
    if (key.startsWith(`${phoneName}/`)) localStorage.removeItem(key);
  for (const { name, value } of stored) localStorage.setItem(name, value);
  // The keypad vibrates, and Chromium logs an error for that in a frame that nobody has touched.
  navigator.vibrate = (): boolean => false;
  void typePin(pin);
}

export const requestCard = (phone, reason) => phone.page.getByRole('group', { name: reason }).last();

export async function takePhoto(phone) {
  await phone.tap('Take photo');
  await phone.seesViewfinder();
  for (const name of ['Capture', 'Retake', 'Capture', 'Use photo']) await phone.tap(name);
}

export async function record(phone, until = /^0:0[1-9]$/) {
  await phone.tap('Speak');
  await phone.sees(until, { timeout: 30_000 });
}

export async function cancelRequest(phone, reason) {
  await requestCard(phone, reason).getByRole('button', { name: 'Cancel request' }).click();
  await phone.tap('Yes, cancel it');
}

export async function postToDev<Reply>(path: string, body: object = {}): Promise<Reply> {
  const response = await fetch(`/dev/${path}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  return (await response.json()) as Reply;
}

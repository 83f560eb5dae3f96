/** Sends a GET, or a POST when `body` is given, and throws the problem's detail on a refusal. */
export async function callServer(path, { token, body } = {}) {
  const response = await fetch(`/api${path}`, {
    method: body ? 'POST' : 'GET',
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  const result = response.headers.get('Content-Type')?.includes('json')
    ? await response.json()
    : null;
  if (!response.ok) {
    throw new Error(result?.detail ?? `${path} returned status=${response.status}`);
  }
  return result;
}

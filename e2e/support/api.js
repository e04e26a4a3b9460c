import { randomUUID } from 'node:crypto';

/** Calls the API as `user`, or anonymously for null, and returns the JSON body. Throws unless the status is 2xx. */
export async function callApi(user, method, path, body) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(`${process.env.API_URL}/api/v1${path}`, {
    method,
    headers: {
      'Idempotency-Key': randomUUID(),
      ...(user && { Authorization: `Bearer ${user.token}` }),
      ...(isJson && { 'Content-Type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned status=${response.status}: ${text}`);
  return text ? JSON.parse(text) : null;
}

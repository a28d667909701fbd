type CallableError = { status: string; message: string; details?: object };

/** Calls a callable function by its HTTP protocol. An error has a `status`, and a refusal its `code` too. */
export async function callFunction<Result>(url: string, data: unknown, idToken?: string): Promise<Result> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...(idToken && { Authorization: `Bearer ${idToken}` }) },
    body: JSON.stringify({ data }),
  });
  if (!response.headers.get('Content-Type')?.includes('json')) throw new Error(await response.text());
  const { result, error }: { result: Result; error?: CallableError } = await response.json();
  if (error) throw Object.assign(new Error(error.message), { status: error.status }, error.details);
  return result;
}

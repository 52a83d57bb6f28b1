interface Call {
  token?: string;
  /** Sent as JSON, unless it is a form or bytes. */
  body?: unknown;
  headers?: Record<string, string>;
}

/** One request, written as `POST /card/link`. */
export async function call(
  {url}: {url: string},
  route: string,
  {token, body, headers}: Call = {},
) {
  const [method, path] = route.split(' ');
  const isForm = body instanceof FormData;
  const response = await fetch(url + path, {
    method,
    headers: {
      ...(token && {authorization: `Bearer ${token}`}),
      ...(body !== undefined &&
        !isForm && {'content-type': 'application/json'}),
      ...headers,
    },
    body: isForm || Buffer.isBuffer(body) ? body : JSON.stringify(body),
  });
  const text = await response.text();
  const isJson = text && response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    body: isJson ? JSON.parse(text) : text,
  };
}

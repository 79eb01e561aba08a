import { AxiosError, create as createAxios, isAxiosError } from 'axios';

import { ApiError } from './errors';
import type { paths } from './generated/schema';
import type { ErrorResponse } from './types';

const REQUEST_TIMEOUT_MS = 15_000;

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type Json<Body> = { content: { 'application/json': Body } };

interface RequestOptions<Operation> {
  propertyId?: string;
  query?: Operation extends { parameters: { query?: infer Query } } ? Query : never;
  body?: Operation extends { requestBody: Json<infer Body> } ? Body : never;
}

type ResponseBody<Operation> = Operation extends {
  responses: { 200: Json<infer Body> } | { 201: Json<infer Body> };
}
  ? Body
  : void;

function toApiError(error: unknown): unknown {
  if (!isAxiosError<Partial<ErrorResponse> | null>(error)) return error;
  const { response } = error;
  if (error.code === AxiosError.ETIMEDOUT) return new ApiError('timeout');
  if (!response) return new ApiError('network');
  // A 4xx without our error body comes from a proxy, and says nothing about the request itself.
  if (response.status < 500 && response.data?.code) return new ApiError('refused', response.data);
  return new ApiError('server', { message: `Unexpected response with status ${response.status}` });
}

/** An axios client whose paths, parameters and bodies are checked against the OpenAPI document. */
export function createHttpClient(apiUrl: string) {
  const client = createAxios({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    // Repeats an array parameter (`types=a&types=b`), as FastAPI expects.
    paramsSerializer: { indexes: null },
  });

  function setToken(token: string | null): void {
    client.defaults.headers.common.Authorization = token && `Bearer ${token}`;
  }

  async function send<Path extends keyof paths, PathMethod extends Method>(
    method: PathMethod,
    path: Path,
    { propertyId = '', query, body }: RequestOptions<paths[Path][PathMethod]> = {},
  ): Promise<ResponseBody<paths[Path][PathMethod]>> {
    // An id can come from a deep link, so it must not be able to change the path.
    const url = path.replace('{propertyId}', encodeURIComponent(propertyId));
    try {
      return (await client.request({ method, url, params: query, data: body })).data;
    } catch (error) {
      throw toApiError(error);
    }
  }

  return { setToken, send };
}

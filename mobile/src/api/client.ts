import axios from 'axios';
import type { ZodType } from 'zod';
import type { paths } from './generated/schema';

const REQUEST_TIMEOUT_MS = 8_000;

const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  // React Native sends cookies, and iOS the user's languages, unless told otherwise.
  withCredentials: false,
  headers: { Accept: 'application/json', 'Accept-Language': '*' },
});

type Operation<Path extends keyof paths> = paths[Path]['get'];
type ResponseBody<Path extends keyof paths> =
  Operation<Path>['responses'][200]['content']['application/json'];

interface ApiRequest<Path extends keyof paths> {
  baseUrl: string;
  path: Path;
  query?: Operation<Path>['parameters']['query'];
  schema: ZodType<ResponseBody<Path>>;
}

/** Rejects on a timeout, an error status or a body that does not match `request.schema`. */
export async function fetchResource<Path extends keyof paths>(
  request: ApiRequest<Path>,
): Promise<ResponseBody<Path>> {
  const { baseUrl, path, query, schema } = request;
  const response = await httpClient.get<unknown>(path, { baseURL: baseUrl, params: query });
  return schema.parse(response.data);
}

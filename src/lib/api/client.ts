import axios, { type AxiosInstance, type AxiosResponse } from 'axios';

import type { RemoteFile } from '@/device/types';
import type { paths } from '@/generated/api';

import { AppError, toAppError } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

type Method = 'get' | 'post' | 'put';
type Json<Body> = { content: { 'application/json': Body } };
type Operation<Path extends keyof paths, Verb extends Method> = NonNullable<paths[Path][Verb]>;

type PathWith<Verb extends Method> = {
  [Path in keyof paths]: paths[Path] extends Record<Verb, object> ? Path : never;
}[keyof paths];

type RequestOf<Op> = (Op extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'>
  : never) &
  (Op extends { requestBody: Json<infer Body> } ? { body: Body } : unknown);

type ResponseOf<Op> = Op extends { responses: { 200: Json<infer Body> } }
  ? Body
  : Op extends { responses: { 201: Json<infer Body> } }
    ? Body
    : void;

type Send<Verb extends Method> = <Path extends PathWith<Verb>>(
  path: Path,
  ...request: object extends RequestOf<Operation<Path, Verb>>
    ? [RequestOf<Operation<Path, Verb>>?]
    : [RequestOf<Operation<Path, Verb>>]
) => Promise<ResponseOf<Operation<Path, Verb>>>;

/** Calls typed by the OpenAPI file: `api.put('/materials/{material_id}', { path, body })`. */
export interface ApiClient {
  get: Send<'get'>;
  post: Send<'post'>;
  put: Send<'put'>;
  /** For uploads and downloads. It sends the token and rejects with an `AppError` too. */
  http: AxiosInstance;
  getRemoteFile(path: string): RemoteFile;
}

interface ApiOptions {
  serverUrl: string;
  getToken?(): string | null;
  /** Called with the token that the server refused. */
  onUnauthorized?(token: string): void;
}

interface UntypedRequest {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

/** A Wi-Fi portal answers any request with 200 and its page, which must not pass for a receipt. */
function rejectWebPage(response: AxiosResponse): AxiosResponse {
  if (String(response.headers['content-type']).startsWith('text/html')) {
    throw new AppError('unreachable', `${response.config.url} was answered with a web page`);
  }
  return response;
}

export function createApiClient({ serverUrl, getToken, onUnauthorized }: ApiOptions): ApiClient {
  const http = axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    paramsSerializer: { indexes: null },
  });

  function getHeaders(): Record<string, string> {
    const token = getToken?.();
    return token ? { Authorization: `Bearer ${token}` } : {};
  }

  http.interceptors.request.use((config) => {
    config.headers.set(getHeaders());
    return config;
  });
  http.interceptors.response.use(rejectWebPage, (error: unknown) => {
    const appError = toAppError(error);
    if (appError.code === 'session_invalid' && axios.isAxiosError(error)) {
      onUnauthorized?.(String(error.config?.headers.Authorization).replace('Bearer ', ''));
    }
    throw appError;
  });

  function createSender<Verb extends Method>(method: Verb): Send<Verb> {
    async function sendRequest(template: string, request: UntypedRequest = {}): Promise<unknown> {
      const url = template.replace(/\{(\w+)\}/g, (_, name: string) =>
        encodeURIComponent(String(request.path?.[name])),
      );
      return (await http.request({ method, url, params: request.query, data: request.body })).data;
    }
    return sendRequest as Send<Verb>;
  }

  return {
    get: createSender('get'),
    post: createSender('post'),
    put: createSender('put'),
    http,
    getRemoteFile: (path) => ({ uri: serverUrl + path, headers: getHeaders() }),
  };
}

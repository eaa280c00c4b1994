import axios, { AxiosError, type AxiosAdapter } from 'axios';

import { type FakeRequest, type FakeResponse, type FakeServer } from './FakeServer';

/**
 * With `lostResponse` the server handles the request, and the device never learns of it.
 * A response is given in place of the server's.
 */
export type NetworkFault = 'lostRequest' | 'lostResponse' | FakeResponse;

/** One device's connection to a `FakeServer`. Give `adapter` to axios. */
export class FakeConnection {
  readonly requests: FakeRequest[] = [];
  /** Called for each request. It can fail the request, or delay it by returning a promise. */
  getFault: (request: FakeRequest) => NetworkFault | null | Promise<NetworkFault | null> = () =>
    null;

  constructor(private readonly server: FakeServer) {}

  setOnline(isOnline: boolean): void {
    this.getFault = () => (isOnline ? null : 'lostRequest');
  }

  readonly adapter: AxiosAdapter = async (config) => {
    const request: FakeRequest = {
      method: config.method ?? 'get',
      url: axios.getUri({ ...config, baseURL: '' }),
      token: config.headers.get('Authorization')?.toString().replace('Bearer ', ''),
      timeoutMs: config.timeout,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    this.requests.push(request);
    const fault = await this.getFault(request);
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (fault === 'lostRequest') throw networkError;
    const { status, body } =
      fault && fault !== 'lostResponse' ? fault : this.server.handleRequest(request);
    if (fault === 'lostResponse') throw networkError;
    const headers = { 'content-type': typeof body === 'string' ? 'text/html' : 'application/json' };
    const response = { status, statusText: '', headers, config, data: JSON.stringify(body) };
    if (config.validateStatus?.(status) ?? true) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };
}

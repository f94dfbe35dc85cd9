import {
  pathOf,
  type Contract,
  type RequestOf,
  type ResponseOf,
} from '@drumbun/shared/contracts/endpoint';

type Request<C extends Contract> = Partial<RequestOf<C>> & { file?: Blob };

export type Outgoing = { method: string; headers: Record<string, string>; body: string | FormData };

/** Calls the API by contract, as one user: for seeding, tests and benchmarks. */
export class Client {
  url: string;
  accessToken?: string;

  constructor(url: string, accessToken?: string) {
    this.url = url;
    this.accessToken = accessToken;
  }

  /** The HTTP answer, whatever its status. */
  send<C extends Contract>(contract: C, request: Request<C> = {}): Promise<Response> {
    const { body, file, ...address } = request as { params?: object; body?: object; file?: Blob };
    const headers = {
      ...(this.accessToken && { Authorization: `Bearer ${this.accessToken}` }),
      ...(body && !file && { 'Content-Type': 'application/json' }),
    };
    return this.transmit(contract, this.url + pathOf(contract, address), {
      method: contract.method,
      headers,
      body: file ? multipart(file, body) : JSON.stringify(body),
    });
  }

  /** The answer's data, checked against the contract. A refusal throws its status, code and details. */
  async call<C extends Contract>(contract: C, request: Request<C> = {}): Promise<ResponseOf<C>> {
    const response = await this.send(contract, request);
    const { data, error } = JSON.parse(await response.text()) as {
      data: ResponseOf<C>;
      error?: object;
    };
    if (error) {
      const message = `${contract.method} ${contract.path}: ${JSON.stringify(error)}`;
      throw Object.assign(new Error(message), error, { message, status: response.status });
    }
    if (contract.response !== 'raw') contract.response.parse(data);
    return data;
  }

  protected transmit(_: Contract, url: string, outgoing: Outgoing) {
    return fetch(url, outgoing);
  }
}

function multipart(file: Blob, fields: object = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  form.set('file', file);
  return form;
}

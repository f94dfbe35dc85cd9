import { pathOf, type Contract } from '@drumbun/shared/contracts/endpoint';
import { AppError } from '@drumbun/shared/errors/app-error';
import { isErrorCode, type ErrorDetails } from '@drumbun/shared/errors/catalogue';
import axios, { type AxiosResponse } from 'axios';
import { isPassing } from '../queue/refusal';
import type { Upload } from './ApiClient';

const TIMEOUT_MS = 45_000;
const FILE_TIMEOUT_MS = 300_000;

export interface HttpRequest {
  params?: unknown;
  query?: unknown;
  body?: unknown;
  file?: Upload;
  signal?: AbortSignal;
}

interface Envelope {
  success?: unknown;
  data?: unknown;
  error?: { code?: unknown; details?: ErrorDetails };
}

/** One HTTP exchange, giving the envelope's data or, for a `raw` contract, the bytes. */
export async function exchange<Data>(
  url: string,
  contract: Contract,
  request: HttpRequest,
  accessToken?: string,
): Promise<Data> {
  const isRaw = contract.response === 'raw';
  const response = await axios
    .request({
      method: contract.method,
      url: url + pathOf(contract, request),
      data: request.file ? multipart(request.body, request.file) : request.body,
      headers: {
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...(request.file && { 'Content-Type': 'multipart/form-data' }),
      },
      responseType: isRaw ? 'arraybuffer' : 'text',
      timeout: isRaw || request.file ? FILE_TIMEOUT_MS : TIMEOUT_MS,
      signal: request.signal,
      validateStatus: null,
    })
    .catch(() => {
      throw new AppError('UNREACHABLE');
    });
  if (isRaw && response.status === 200) return new Uint8Array(response.data) as Data;

  const { success, data, error } = envelopeOf(response);
  if (success === true && data !== undefined) return data as Data;
  // No envelope: a proxy or a Wi-Fi login page answered, whatever its status says.
  if (success !== false || typeof error?.code !== 'string') throw new AppError('UNREACHABLE');
  if (isErrorCode(error.code)) throw new AppError(error.code, error.details);
  throw new AppError(isPassing(response.status) ? 'INTERNAL' : 'INVALID');
}

function envelopeOf({ data }: AxiosResponse<string | ArrayBuffer>): Envelope {
  try {
    return Object(
      JSON.parse(typeof data === 'string' ? data : new TextDecoder().decode(data)),
    ) as Envelope;
  } catch {
    return {};
  }
}

function multipart(fields: unknown, file: Upload) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields ?? {})) {
    if (value != null) form.append(name, String(value));
  }
  form.append('file', file as Blob);
  return form;
}

import { fromUtf8 } from '@waxwing/shared/bytes';
import { BINARY_CONTENT_TYPE } from '@waxwing/shared/contracts';
import { MINUTE_MS } from '@waxwing/shared/time';
import { HttpStatusCode, type AxiosRequestConfig } from 'axios';
import { attempt } from 'es-toolkit';

/** Long enough for the parts in flight to cross a link of 64 kbit/s. */
const timeout = 3 * MINUTE_MS;

/** What axios needs for an endpoint whose input or output is bytes. */
export const BINARY_BODIES: Record<'input' | 'output', AxiosRequestConfig> = {
  input: {
    timeout,
    transformRequest({ bytes }: { bytes: Uint8Array }, headers) {
      headers.setContentType(BINARY_CONTENT_TYPE);
      // axios sends a view's whole buffer.
      return (bytes.length === bytes.buffer.byteLength ? bytes : new Uint8Array(bytes)).buffer;
    },
  },
  output: {
    timeout,
    responseType: 'arraybuffer',
    // A refusal is JSON, whatever was asked for.
    transformResponse(body: ArrayBuffer, _, status?: HttpStatusCode) {
      const bytes = new Uint8Array(body);
      return status === HttpStatusCode.Ok
        ? bytes
        : attempt((): unknown => JSON.parse(fromUtf8(bytes)))[1];
    },
  },
};

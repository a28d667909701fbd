import { request as httpRequest, type RequestListener } from 'node:http';
import { pipeline } from 'node:stream';

import { PRODUCTION_PREFIX } from '@/dev/server/names';

import { addresses } from './addresses';

/** Answers a request with what another local server says to it. */
export const passTo =
  (urlOf: (path: string) => string): RequestListener =>
  (request, response) => {
    const { method, headers, url = '/' } = request;
    const onward = httpRequest(urlOf(url.slice(1)), { method, headers }, (reply) => {
      response.writeHead(reply.statusCode ?? 502, reply.headers).flushHeaders();
      pipeline(reply, response, () => {});
    });
    request.pipe(onward.on('error', () => response.destroy()));
  };

/** Serves the functions on the production services, under their production names. */
export const productionFunctions = passTo((path) => `${addresses.functionsUrl}/${PRODUCTION_PREFIX}${path}`);

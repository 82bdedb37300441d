import {once} from 'node:events';
import {createServer, request as sendRequest} from 'node:http';
import type {AddressInfo} from 'node:net';

import {getScratchServer} from './scratchServer';

/** "lost_response" lets the server commit, then breaks the connection. */
type Fault = 'lost_response' | 'internal_error' | undefined;

/** Stands between the app and the test server to inject network faults. */
export class FaultyProxy {
  readonly requests: string[] = [];
  /** Receives each request as "POST /path" with its body. */
  chooseFault: (request: string, body: string) => Fault = () => undefined;

  private readonly server = createServer(async (incoming, outgoing) => {
    const {method, url, headers} = incoming;
    const body = Buffer.concat(await incoming.toArray());
    this.requests.push(`${method} ${url}`);

    const fault = this.chooseFault(`${method} ${url}`, body.toString());
    if (fault === 'internal_error') {
      outgoing
        .writeHead(500, {'Content-Type': 'application/json'})
        .end(JSON.stringify({code: fault}));
      return;
    }
    sendRequest(`${getScratchServer().url}${url}`, {method, headers}, response => {
      if (fault === 'lost_response') {
        response.resume();
        outgoing.destroy();
      } else {
        response.pipe(outgoing.writeHead(response.statusCode!, response.headers));
      }
    }).end(body);
  });

  /** Returns the proxy's URL. */
  async start() {
    await once(this.server.listen(0, '127.0.0.1').unref(), 'listening');
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  loseNextResponse(requestPattern: RegExp) {
    this.chooseFault = request => {
      if (!requestPattern.test(request)) {
        return undefined;
      }
      this.chooseFault = () => undefined;
      return 'lost_response';
    };
  }
}

import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

interface ModelReply {
  status?: number;
  body: string;
}

/** A non-streamed chat completion whose message is `content`. */
export function buildCompletion(content: string | null): ModelReply {
  const choice = { index: 0, message: { role: 'assistant', content }, finish_reason: 'stop' };
  return { body: JSON.stringify({ object: 'chat.completion', choices: [choice] }) };
}

/** Serves the replies of `getReply` on a loopback port until the test ends. */
export async function startStandInModel(getReply: () => ModelReply | Promise<ModelReply>) {
  const requests: { url?: string; headers: IncomingHttpHeaders; body: string }[] = [];
  const server = createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await text(request) });
    const { status = 200, body } = await getReply();
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const { port } = server.address() as AddressInfo;
  return {
    requests,
    config: { MODEL_BASE_URL: `http://127.0.0.1:${port}/v1/`, MODEL_NAME: 'stand-in' },
  };
}

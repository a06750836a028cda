import { WebSocket } from 'ws';
import { contentOf } from './fileSystem';
import type { Host } from './phone';

type FilePart = { fieldName: string; uri: string; name: string; type: string };
type Body = { string?: string; formData?: FilePart[] };
type Call = { method: string; url: string; headers: HeadersInit; data: Body; responseType: string };

/** What is behind React Native's XMLHttpRequest. It calls the real server. */
export function networking({ phone, clock, emit }: Host) {
  function formOf(parts: FilePart[]) {
    const form = new FormData();
    for (const { fieldName, uri, name, type } of parts) {
      form.append(fieldName, new Blob([new Uint8Array(contentOf(phone, uri))], { type }), name);
    }
    return form;
  }

  async function send(id: number, { method, url, data, responseType, ...call }: Call) {
    phone.requests.push(`${method} ${new URL(url).pathname}`);
    if (!phone.isOnline) return emit('didCompleteNetworkResponse', [id, 'The phone is offline', false]);
    const headers = new Headers(call.headers);
    // Whoever writes the form names its boundary.
    if (data.formData) headers.delete('content-type');
    const response = await fetch(url, {
      method,
      headers,
      body: data.formData ? formOf(data.formData) : data.string,
    });
    const body = Buffer.from(await response.arrayBuffer());
    emit('didReceiveNetworkResponse', [id, response.status, Object.fromEntries(response.headers), url]);
    emit('didReceiveNetworkData', [id, body.toString(responseType === 'base64' ? 'base64' : 'utf8')]);
    emit('didCompleteNetworkResponse', [id, null, false]);
  }

  let lastId = 0;
  const sendRequest = {
    ios(call: Call, onStart: (id: number) => void) {
      onStart(++lastId);
      clock.waitFor(send(lastId, call));
    },
    android(method: string, url: string, id: number, headers: HeadersInit, data: Body, responseType: string) {
      clock.waitFor(send(id, { method, url, headers, data, responseType }));
    },
  };
  return { sendRequest: sendRequest[phone.platform] };
}

const SOCKET_IO_HELLO = '40';

export function webSockets({ phone, clock, emit, signal }: Host) {
  const sockets = new Map<number, WebSocket>();
  const awaitAnswer = (socket: WebSocket) =>
    clock.waitFor(new Promise((resolve) => socket.once('message', resolve).once('close', resolve)));
  signal.addEventListener('abort', () => sockets.forEach((socket) => socket.terminate()));
  return {
    connect(url: string, _protocols: unknown, _options: unknown, id: number) {
      if (!phone.isOnline) return emit('websocketFailed', { id, message: 'The phone is offline' });
      // Both platforms give the server's own address as the origin.
      const socket = new WebSocket(url, { origin: phone.serverUrl })
        .on('open', () => emit('websocketOpen', { id, protocol: '' }))
        .on('message', (data) => emit('websocketMessage', { id, type: 'text', data: String(data) }))
        .on('error', ({ message }) => emit('websocketFailed', { id, message }))
        .on('close', (code) => emit('websocketClosed', { id, code, reason: '' }));
      sockets.set(id, socket);
      awaitAnswer(socket);
    },
    send(text: string, id: number) {
      const socket = sockets.get(id);
      socket?.send(text);
      if (socket && text.startsWith(SOCKET_IO_HELLO)) awaitAnswer(socket);
    },
    close: (code: number, reason: string, id: number) => sockets.get(id)?.close(code, reason),
  };
}

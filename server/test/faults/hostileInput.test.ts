import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { signIn } from '../../src/cli/signIn';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../../src/demo/logins';
import { connect } from '../access/visitors';
import { startDemo } from '../members/demoServer';

const { url } = await startDemo();
const token = await signIn(url, DEMO_LOGINS.holder.login, DEMO_PASSWORD);

const nested = (depth) => '['.repeat(depth) + ']'.repeat(depth);
const JSON_TYPE = { 'content-type': 'application/json' };
const FORM_TYPE = { 'content-type': 'multipart/form-data; boundary=b' };
const part = (name, content, more = '') =>
  `--b\r\ncontent-disposition: form-data; name="${name}"${more}\r\n\r\n${content}\r\n`;
const filePart = (content) => part('file', content, '; filename="a.pdf"');
/** With no Content-Length, the size shows only as it arrives. */
const streamed = (text) => new Blob([text]).stream();

test.each([
  ['oversized JSON', '/requests', JSON_TYPE, JSON.stringify({ providerName: 'x'.repeat(70_000) }), 413],
  ['deeply nested JSON', '/requests', JSON_TYPE, `{"teeth":${nested(30_000)}}`, 422],
  ['JSON of many faults', '/requests', JSON_TYPE, JSON.stringify({ teeth: Array(30_000).fill(0) }), 422],
  [
    'a compressed body',
    '/requests',
    { ...JSON_TYPE, 'content-encoding': 'gzip' },
    gzipSync(Buffer.alloc(3e7)),
    422,
  ],
  ['an oversized query', `/requests?q=${'x'.repeat(20_000)}`, JSON_TYPE, '{}', 431],
  [
    'a streamed file past the limit',
    '/uploads',
    FORM_TYPE,
    streamed(`${filePart('x'.repeat(10 * 2 ** 20 + 1))}--b--`),
    413,
  ],
  ['a form of many fields', '/uploads', FORM_TYPE, `${part('note', 'x').repeat(5000)}--b--`, 413],
  ['a form cut short', '/uploads', FORM_TYPE, filePart('%PDF-1.4 %%EOF'), 422],
])('%s is refused', async (_what, path, headers, body, status) => {
  const request = {
    method: 'POST',
    headers: { ...headers, authorization: `Bearer ${token}` },
    body,
    duplex: 'half',
  };
  const answer = await fetch(url + path, request);
  expect(answer.status).toBe(status);
  expect((await answer.json()).message).toMatch(/^.{10,500}$/);
});

test('a deeply nested socket event is refused', async () => {
  const socket = await connect({ url }, token);
  // Written by hand, since the client's own encoder cannot go so deep.
  socket.io.engine.write(`2["message:send",{"text":${nested(15_000)}}]`);
  expect((await socket.emitWithAck('message:send', { text: [[]] })).error.code).toBe('invalid');
});

/** An SMS webhook and a mail server, really listening on loopback, that can be told to misbehave. */
import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { json, text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

type Conduct = 'accept' | 'refuse' | 'hang';

export interface Gateway<Delivery> {
  url: string;
  received: Delivery[];
  conduct: Conduct;
  close(): Promise<void>;
}

export interface TextMessage {
  to: string;
  text: string;
  authorization?: string;
}

export async function openSmsGateway(): Promise<Gateway<TextMessage>> {
  const server = http.createServer(async (request, response) => {
    const body = (await json(request)) as TextMessage;
    gateway.received.push({ ...body, authorization: request.headers.authorization });
    if (gateway.conduct !== 'hang')
      response.writeHead(gateway.conduct === 'accept' ? 200 : 500).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const gateway: Gateway<TextMessage> = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/sms`,
    received: [],
    conduct: 'accept',
    async close() {
      server.close().closeAllConnections();
    },
  };
  return gateway;
}

export interface Mail {
  from: string;
  to: string[];
  /** The body, decoded. */
  text: string;
}

function bodyOf(message: string): string {
  const split = message.indexOf('\r\n\r\n');
  const [headers, body] = [message.slice(0, split), message.slice(split + 4)];
  if (/encoding: base64/i.test(headers)) return Buffer.from(body, 'base64').toString();
  if (!/encoding: quoted-printable/i.test(headers)) return body;
  return decodeURIComponent(body.replaceAll('=\r\n', '').replaceAll('=', '%'));
}

export async function openMailGateway(): Promise<Gateway<Mail>> {
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo({ address }, _session, done) {
      if (gateway.conduct === 'accept') done();
      if (gateway.conduct === 'refuse') done(new Error(`No mailbox for ${address}`));
    },
    async onData(stream, { envelope: { mailFrom, rcptTo } }, done) {
      const message = await text(stream);
      gateway.received.push({
        from: mailFrom ? mailFrom.address : '',
        to: rcptTo.map(({ address }) => address),
        text: bodyOf(message),
      });
      done();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const gateway: Gateway<Mail> = {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    received: [],
    conduct: 'accept',
    close: () => new Promise((resolve) => server.close(() => resolve())),
  };
  return gateway;
}

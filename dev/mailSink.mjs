// An SMTP server on loopback that keeps what it receives and lists it at `GET /messages?to=`.
import { once } from 'node:events';

import express from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export async function startMailSink({ smtpPort, httpPort, onMessage }) {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject, text }) => {
        const message = { to: session.envelope.rcptTo[0].address, subject, text };
        messages.push(message);
        onMessage?.(message);
        callback();
      }, callback);
    },
  });
  const startSmtp = () => once(smtpServer.listen(smtpPort, '127.0.0.1'), 'listening');
  await startSmtp();

  const httpServer = express()
    .get('/messages', (request, response) =>
      response.json(messages.filter(({ to }) => to === request.query.to)),
    )
    .listen(httpPort, '127.0.0.1');
  await once(httpServer, 'listening');

  return {
    url: `http://127.0.0.1:${httpPort}`,
    stop() {
      smtpServer.close();
      httpServer.closeAllConnections();
      httpServer.close();
    },
  };
}

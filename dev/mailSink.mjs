// An SMTP server on loopback that keeps what it receives and lists it at `GET /messages?to=`.
import { once } from 'node:events';

import express from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export async function startMailSink({ smtpPort, httpPort, onMessage }) {
  const messages = [];
  let smtpServer;

  function receiveMessage(stream, session, callback) {
    simpleParser(stream).then(({ subject, text }) => {
      const message = { to: session.envelope.rcptTo[0].address, subject, text };
      messages.push(message);
      onMessage?.(message);
      callback();
    }, callback);
  }

  async function startSmtp() {
    smtpServer = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onData: receiveMessage,
    });
    await once(smtpServer.listen(smtpPort, '127.0.0.1'), 'listening');
    smtpServer.on('error', (error) =>
      console.warn(`Mail sink connection failed: ${error.message}`),
    );
  }
  const stopSmtp = () => new Promise((resolve) => smtpServer.close(resolve));

  const httpServer = express()
    .get('/messages', (request, response) =>
      response.json(messages.filter(({ to }) => to === request.query.to)),
    )
    .listen(httpPort, '127.0.0.1');
  await Promise.all([once(httpServer, 'listening'), startSmtp()]);

  return {
    url: `http://127.0.0.1:${httpPort}`,
    startSmtp,
    stopSmtp,
    stop() {
      httpServer.closeAllConnections();
      httpServer.close();
      return stopSmtp();
    },
  };
}

import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts a real SMTP server on loopback that records what it receives. */
export async function startSmtpListener() {
  const messages = [];
  /** Maps an address to the SMTP code that refuses it: 4xx is temporary and 5xx is permanent. */
  const refusalCodes = new Map();

  async function recordMessage(stream, to) {
    const { subject, text, html, replyTo } = await simpleParser(stream);
    const code = /^\d{6}$/m.exec(text)?.[0];
    messages.push({ to, subject, text, html, code, replyTo: replyTo?.text });
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, callback) {
      const responseCode = refusalCodes.get(address);
      callback(responseCode && Object.assign(new Error('Recipient refused'), { responseCode }));
    },
    onData(stream, { envelope }, callback) {
      // The stream fails when its client disconnects mid-message.
      recordMessage(stream, envelope.rcptTo[0].address).then(() => callback(), callback);
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  // A client that disconnects mid-message emits `error`, which would end the test process.
  smtpServer.on('error', () => undefined);

  return {
    port: smtpServer.server.address().port,
    messages,
    refusalCodes,
    getMessages: (address) => messages.filter((message) => message.to === address),
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

// An SMTP server on loopback that prints each message instead of delivering it.
const { text } = require('node:stream/consumers');
const { SMTPServer } = require('smtp-server');

const port = Number(process.argv[2]);

const server = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onData(stream, _session, callback) {
    text(stream).then((message) => {
      console.log(`${'-'.repeat(60)}\n${message.replaceAll('\r\n', '\n')}`);
      callback();
    }, callback);
  },
});

server.listen(port, '127.0.0.1', () => console.log(`Mail sent to port ${port} is printed here.`));

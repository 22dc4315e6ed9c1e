// An SMPP server on loopback, built on a library that shares no code with smpplib.
// It prints its port, then one JSON line per bind and per submit_sm.
// Usage: node smppServer.mjs BEHAVIOUR [KEY_AND_CERTIFICATE_PEM]
import { readFileSync } from 'node:fs';
import process from 'node:process';

import smpp from 'smpp';

const [behaviour, pemPath] = process.argv.slice(2);
const pem = pemPath && readFileSync(pemPath);

function printEvent(event) {
  process.stdout.write(`${JSON.stringify(event)}\n`);
}

function respond(session, pdu, status = smpp.ESME_ROK) {
  session.send(pdu.response({ command_status: status }));
}

let submitCount = 0;

const submitHandlers = {
  accept: respond,
  hangOnce: (session, pdu) => submitCount > 1 && respond(session, pdu),
  dropConnection: session => session.destroy(),
  closeAfterAccepting(session, pdu) {
    respond(session, pdu);
    session.close();
  },
  unbindAfterAccepting(session, pdu) {
    respond(session, pdu);
    session.unbind();
  },
  probeBeforeAccepting: (session, pdu) =>
    session.enquire_link(() => respond(session, pdu)),
  rejectRecipient: (session, pdu) =>
    respond(session, pdu, smpp.ESME_RINVDSTADR),
  throttleSecondSubmit: (session, pdu) =>
    respond(session, pdu, submitCount === 2 ? smpp.ESME_RTHROTTLED : 0),
};

const server = smpp.createServer({ key: pem, cert: pem }, session => {
  session.on('error', () => session.destroy());
  session.on('enquire_link', pdu => respond(session, pdu));
  session.on('bind_transmitter', pdu => {
    const isValid = pdu.system_id === 'waykeep' && pdu.password === 'secret';
    printEvent({ command: pdu.command });
    respond(session, pdu, isValid ? smpp.ESME_ROK : smpp.ESME_RINVPASWD);
  });
  session.on('submit_sm', pdu => {
    submitCount += 1;
    const { message, udh = [] } = pdu.short_message;
    printEvent({ ...pdu, text: message, header: [...(udh[0] ?? [])] });
    submitHandlers[behaviour](session, pdu);
  });
});

server.listen(0, '127.0.0.1', () => printEvent(server.address()));

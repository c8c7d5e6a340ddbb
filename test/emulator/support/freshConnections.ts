// Jest can be busy loading a file for longer than an emulator keeps an idle
// connection. The next request would then be sent on one that has been closed.
const send = globalThis.fetch;

globalThis.fetch = (address, options) => {
  const headers = new Headers(options?.headers);
  headers.set('Connection', 'close');
  return send(address, { ...options, headers });
};

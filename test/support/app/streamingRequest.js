// As much of React Native's XMLHttpRequest as Firestore uses. Like that one, it shows an answer while
// it is still coming, so Firestore listens on a stream as it does on a phone.
const { request } = require('node:http');

const [UNSENT, OPENED, HEADERS_RECEIVED, LOADING, DONE] = [0, 1, 2, 3, 4];

module.exports = class XMLHttpRequest {
  readyState = UNSENT;
  status = 0;
  responseText = '';
  #request;
  #headers = {};

  open(method, url) {
    // The emulator closes idle connections, and reusing one fails with ECONNRESET.
    this.#request = request(url, { method, agent: false });
    this.#request.on('response', (response) => this.#receive(response));
    this.#request.on('error', () => this.#fail());
    this.#moveTo(OPENED);
  }

  setRequestHeader(name, value) {
    this.#request.setHeader(name, value);
  }

  send(body) {
    this.#request.end(body || undefined);
  }

  abort() {
    this.#request?.destroy();
  }

  getResponseHeader(name) {
    return this.#headers[name.toLowerCase()] ?? null;
  }

  getAllResponseHeaders() {
    return Object.entries(this.#headers)
      .map(([name, value]) => `${name}: ${value}\r\n`)
      .join('');
  }

  #receive(response) {
    this.status = response.statusCode;
    this.#headers = response.headers;
    response.setEncoding('utf8').on('data', (text) => {
      this.responseText += text;
      this.#moveTo(LOADING);
    });
    response.on('end', () => this.#moveTo(DONE));
    response.on('error', () => this.#fail());
    this.#moveTo(HEADERS_RECEIVED);
  }

  #fail() {
    if (this.readyState === DONE) return;
    this.status = 0;
    this.#moveTo(DONE);
  }

  #moveTo(readyState) {
    this.readyState = readyState;
    this.onreadystatechange?.();
  }
};

import { randomUUID } from 'node:crypto';
import { ENDPOINTS, listErrorCodes } from '../../contracts/endpoints';
import { ERROR_STATUSES } from '../../contracts/errors';

/** One phone's session. Every response is checked against the contract of its endpoint. */
export class ApiClient {
  constructor(
    public url,
    public token = undefined,
  ) {}

  static async register(url) {
    return new ApiClient(url, (await new ApiClient(url).call('registerDevice')).token);
  }

  async send(name, input = undefined, options = {}) {
    const { method, path } = ENDPOINTS[name];
    const query = method === 'get' && input ? `?${new URLSearchParams(input)}` : '';
    return fetch(this.url + path + query, {
      method: method.toUpperCase(),
      body: method === 'get' ? undefined : JSON.stringify(input),
      ...options,
      headers: {
        'Content-Type': 'application/json',
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
        ...options.headers,
      },
    });
  }

  /** Resolves to the response body, which has a `code` if the request failed. */
  async call(name, input = undefined, options = {}) {
    const response = await this.send(name, input, options);
    const body = await response.json();
    if (response.ok) {
      expect(ENDPOINTS[name].response.parse(body)).toEqual(body);
    } else {
      expect(listErrorCodes(ENDPOINTS[name])).toContain(body.code);
      expect(response.status).toBe(ERROR_STATUSES[body.code]);
    }
    return body;
  }

  askQuestion(overrides = {}, options = {}) {
    return this.call('answerTurn', buildTurn(overrides), options);
  }

  async useTurns(turnCount, overrides = {}) {
    const responses = await Promise.all(Array.from({ length: turnCount }, () => this.askQuestion(overrides)));
    return responses.filter(response => response.text).length;
  }

  getAccount() {
    return this.call('getAccount');
  }

  async requestCode(inbox, email, language = 'en') {
    expect(await this.call('requestCode', { email, language })).toEqual({ status: 'ok' });
    return inbox.listMail()[0].text.match(/\d{6}/)[0];
  }

  async signIn(inbox, email = generateEmail()) {
    this.token = (await this.call('signIn', { email, code: await this.requestCode(inbox, email) })).token;
    return this;
  }

  uploadRecords(records, generation = 0) {
    return this.call('uploadBackup', { generation, records });
  }

  /** Resolves to every record, ordered by key. */
  async downloadRecords() {
    const records = [];
    let cursor;
    do {
      const page = await this.call('downloadBackup', cursor && { cursor });
      records.push(...page.records);
      cursor = page.nextCursor;
    } while (cursor);
    return sortRecords(records);
  }
}

export function buildTurn(overrides = {}) {
  return { text: 'Why is the sky blue?', language: 'en', conversationId: randomUUID(), timeZone: 'UTC', ...overrides };
}

export function buildRecord(id, updatedAt, content = `content of ${id}`, collection = 'messages') {
  return { collection, id, updatedAt, content };
}

export function sortRecords(records) {
  return records.toSorted((a, b) => (`${a.collection} ${a.id}` < `${b.collection} ${b.id}` ? -1 : 1));
}

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

import { randomUUID } from 'node:crypto';
import type { LoginResponse } from '@moftah/api-client';
import axios from 'axios';

export const PASSWORD = 'test-password';

type Fields = Record<string, unknown>;

interface Mail {
  recipient: string;
  subject: string;
  text: string;
}

/** Sets up state through the /test routes of server/tests/support/app_test_server.py. */
export class TestServer {
  private readonly client;

  constructor(readonly url: string) {
    this.client = axios.create({ baseURL: url });
  }

  async resetState() {
    await this.client.post('/test/reset');
  }

  /** Calls a function of server/tests/factories, named as `catalog/create_project`. */
  async callFactory<Result = { id: string }>(factoryPath: string, fields: Fields = {}) {
    return (await this.client.post<Result>(`/test/factories/${factoryPath}`, fields)).data;
  }

  /** Runs the worker's job with the given function name once. */
  async runJob(jobName: string) {
    await this.client.post(`/test/jobs/${jobName}`);
  }

  async listMail() {
    return (await this.client.post<Mail[]>('/test/mail')).data;
  }

  /** Creates a member and logs in. `requestOptions` calls an API function as that member. */
  async createMemberSession(fields: Fields = {}) {
    const credentials = { email: `${randomUUID()}@example.com`, password: PASSWORD };
    await this.callFactory('members/create_member', { ...fields, ...credentials });
    const { data } = await this.client.post<LoginResponse>('/auth/login', credentials);
    const headers = { Authorization: `Bearer ${data.token}` };
    return { ...data, requestOptions: { baseURL: this.url, headers } };
  }

  /** Creates an admin and returns the options that call an API function as that admin. */
  async createAdminRequestOptions() {
    const credentials = { email: `${randomUUID()}@example.com`, password: PASSWORD };
    await this.callFactory('members/create_admin', credentials);
    const response = await this.client.post('/admin/auth/login', credentials);
    const cookie = response.headers['set-cookie']?.[0]?.split(';')[0];
    return { baseURL: this.url, headers: { Cookie: cookie } };
  }
}

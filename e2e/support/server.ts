import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { type APIRequestContext, expect } from '@playwright/test';

import type { ApiSchemas } from '../../src/api/replySchemas';
import { PREVIEW_PORT, SERVER_PORT_VARIABLES } from './ports';
import { test as appTest } from './PreviewApp';

const STARTUP_TIMEOUT_MS = 90_000;

/** Reaches the real server and its SMTP sink through the preview's proxy. */
export class ServerClient {
  constructor(private readonly request: APIRequestContext) {}

  /** Waits for a mail to `email`, and reads the code from the text that arrived by SMTP. */
  async readMailedCode(email: string): Promise<string> {
    const fetchMail = async () =>
      (await this.request.get('/mail/last-mail', { params: { to: email } })).json();
    await expect.poll(fetchMail).not.toBeNull();
    return (await fetchMail()).text.match(/\d{6}/)[0];
  }

  async publishErrorCodes(codes: ApiSchemas['ErrorCodeChange'][]) {
    const email = 'publisher@example.com';
    await this.postJson('/auth/request', { email });
    const code = await this.readMailedCode(email);
    const { accessToken } = await (await this.postJson('/auth/verify', { email, code })).json();
    await this.postJson('/errorcodes', { codes }, { Authorization: `Bearer ${accessToken}` });
  }

  async isTokenAccepted(accessToken: string) {
    const headers = { Authorization: `Bearer ${accessToken}` };
    return (await this.request.get('/api/firmware', { headers })).status() !== 401;
  }

  private postJson(path: string, data: object, headers = {}) {
    return this.request.post(`/api${path}`, { data, headers, failOnStatusCode: true });
  }
}

/** Uses the PostgreSQL server of SNUGPOINT_DATABASE_URL, but never its database. */
function getDatabaseUrl() {
  const url = new URL(process.env.SNUGPOINT_DATABASE_URL || 'postgresql://127.0.0.1:5432');
  url.pathname = `snugpoint_e2e_${PREVIEW_PORT}`;
  return url.href;
}

/** Provides `server`: a freshly seeded server, worker and SMTP sink. For *.server.spec.ts files. */
export const test = appTest.extend<{ server: ServerClient }>({
  async server({ request }, runTest, testInfo) {
    testInfo.setTimeout(testInfo.timeout + STARTUP_TIMEOUT_MS);
    const runner = spawn('scripts/python.sh', ['../dev/server/run.py', '--reset'], {
      env: { ...process.env, ...SERVER_PORT_VARIABLES, SNUGPOINT_DATABASE_URL: getDatabaseUrl() },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    const runnerExit = once(runner, 'exit');
    try {
      // Gunicorn accepts a request before it has loaded the app, so the request waits too.
      const options = { timeout: STARTUP_TIMEOUT_MS };
      const hasStartedOrExited = async () =>
        runner.exitCode !== null || (await request.get('/api/health', options)).ok();
      await expect.poll(hasStartedOrExited, options).toBe(true);
      expect(runner.exitCode, 'exit code of the server runner').toBeNull();
      await runTest(new ServerClient(request));
    } finally {
      runner.kill();
      await runnerExit;
    }
  },
});

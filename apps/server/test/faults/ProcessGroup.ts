import { sendHttpRequest } from './sendHttpRequest';
import { ServerProcess } from './ServerProcess';
import { waitUntil } from './waitUntil';

/** `fetch` reports a refused or dropped connection as a `TypeError`. A timeout is rethrown. */
function ignoreConnectionError(error) {
  if (!(error instanceof TypeError)) {
    throw error;
  }
}

/** The processes of one deployment, with a round-robin load balancer in front of them. */
export class ProcessGroup {
  /** Includes the processes that have exited. */
  readonly processes = [];
  /** The responses with a 5xx status that `sendWithRetries` has received. */
  readonly retriedResponses = [];
  private requestCount = 0;

  constructor(private readonly environment) {}

  async startProcess(role, environmentOverrides = {}) {
    const serverProcess = new ServerProcess({
      ...this.environment,
      ...environmentOverrides,
      PROCESS_ROLE: role,
    });
    this.processes.push(serverProcess);
    await serverProcess.waitUntilStarted();
    return serverProcess;
  }

  /** Stops the processes of `role`, or all of them. */
  async stopProcesses(signal, role) {
    await Promise.all(
      this.processes
        .filter(({ environment }) => !role || environment.PROCESS_ROLE === role)
        .map((serverProcess) => serverProcess.stop(signal))
    );
  }

  async sendRequest(request) {
    const origin = await waitUntil(() => {
      this.processes.forEach((serverProcess) => serverProcess.assertNotCrashed());
      const origins = this.processes.flatMap((serverProcess) => serverProcess.origin ?? []);
      return origins[this.requestCount % origins.length];
    });
    this.requestCount += 1;
    return sendHttpRequest(origin, request);
  }

  /** Repeats `request` with the same idempotency key, as a phone does, until its status is below 500. */
  sendWithRetries(request) {
    return waitUntil(async () => {
      const response = await this.sendRequest(request).catch(ignoreConnectionError);
      if (response?.statusCode >= 500) {
        this.retriedResponses.push(response);
        return undefined;
      }
      return response;
    });
  }
}

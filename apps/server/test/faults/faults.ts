import { waitUntil } from './waitUntil';

const PROCESS_COUNT_PER_ROLE = 2;
const REFUSED_CONNECTIONS_PER_OUTAGE = 3;

/** Each trigger is the traffic to a service at which an operation is partly done. */
const EDIT_COMMITTED = { service: 'postgres', pattern: /item\.created.*COMMIT/s };
const UPLOAD_UNCOMMITTED = { service: 'postgres', pattern: /document\.uploaded/ };
const UPLOAD_COMMITTED = { service: 'postgres', pattern: /document\.uploaded.*COMMIT/s };
const RELEASE_UNCOMMITTED = { service: 'postgres', pattern: /handoff_rule\.released/ };
const RELEASE_COMMITTED = { service: 'postgres', pattern: /handoff_rule\.released.*COMMIT/s };
const FILE_WRITE_STARTED = { service: 'storage', pattern: /PUT \// };
const SCAN_STARTED = { service: 'clamd', pattern: /INSTREAM/ };
/** In the workload, only hand-off notices go to a second address. */
const NOTICE_STARTED = { service: 'smtp', pattern: /RCPT TO:<\S+@example\.net>/ };

export function startRole({ processGroup }, role) {
  return Promise.all(
    Array.from({ length: PROCESS_COUNT_PER_ROLE }, () => processGroup.startProcess(role))
  );
}

function defineCrash(role, trigger) {
  async function injectFault(deployment) {
    await deployment.processGroup.stopProcesses('SIGKILL', role);
    await startRole(deployment, role);
  }
  return { trigger, injectFault };
}

function defineOutage(trigger) {
  function injectFault({ proxies }) {
    const proxy = proxies[trigger.service];
    return proxy.runDuringOutage(() =>
      waitUntil(() => proxy.refusedConnectionCount >= REFUSED_CONNECTIONS_PER_OUTAGE)
    );
  }
  return { trigger, injectFault };
}

export const FAULTS = [
  defineCrash('api', EDIT_COMMITTED),
  defineCrash('api', UPLOAD_UNCOMMITTED),
  defineCrash('worker', RELEASE_UNCOMMITTED),
  defineCrash('worker', NOTICE_STARTED),
  defineCrash('worker', SCAN_STARTED),
  defineOutage(EDIT_COMMITTED),
  defineOutage(UPLOAD_COMMITTED),
  defineOutage(RELEASE_COMMITTED),
  defineOutage(FILE_WRITE_STARTED),
  defineOutage(SCAN_STARTED),
  defineOutage(NOTICE_STARTED),
];

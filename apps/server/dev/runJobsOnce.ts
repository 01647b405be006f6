import type { Dependencies } from '../src/dependencies';
import { JOBS } from '../src/jobs/runJobs';

export async function runJobsOnce(dependencies: Dependencies): Promise<void> {
  for (const job of JOBS) {
    await job.run(dependencies);
  }
}

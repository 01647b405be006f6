import { addMilliseconds, DAY_MS } from '@kinrelay/shared/common/dates';
import { createHandoffFixture, getFutureTimestamp } from '../handoffFixtures';
import { RECORD_TEXT } from './recordWorkload';

/** Longer than the interval of the hand-off job, so that a pass sees each row before it is due. */
const DEADLINE_DELAY_MS = 6000;

const DEADLINE_COLUMNS = [
  { table: 'handoff_rules', column: 'release_at', isRunning: `state = 'armed'` },
  { table: 'handoff_rules', column: 'decide_by', isRunning: 'owner_notified_at IS NOT NULL' },
  { table: 'emergency_requests', column: 'decide_by', isRunning: 'owner_notified_at IS NOT NULL' },
];

/** Starts hand-offs by each trigger. The build has only the system clock, so deadlines are moved. */
export class HandoffWorkload {
  /** Nobody answers these, so each must be released. */
  readonly unansweredHandoffs = [];
  /** The server has acknowledged the owner's denial of these. */
  readonly deniedHandoffs = [];
  readonly deadlineByMemberId = new Map();

  constructor(private readonly deployment) {}

  async startHandoffs() {
    await Promise.all([
      this.scheduleRelease(),
      this.missCheckIn(),
      this.requestAccess(),
      this.denyRequest(),
    ]);
    await this.shortenDeadlines();
  }

  /** Moves each running deadline to `DEADLINE_DELAY_MS` from now, and has it evaluated at once. */
  async shortenDeadlines() {
    const handoffs = [...this.unansweredHandoffs, ...this.deniedHandoffs];
    const memberIds = handoffs.map(({ successor }) => successor.memberId);
    const now = this.deployment.clock.now();
    const deadline = addMilliseconds(now, DEADLINE_DELAY_MS);
    for (const { table, column, isRunning } of DEADLINE_COLUMNS) {
      const rows = await this.deployment.queryRows(
        `UPDATE ${table} SET ${column} = $1, next_evaluation_at = $2
         WHERE member_id = ANY($3) AND ${isRunning} AND ${column} = next_evaluation_at AND ${column} > $1
         RETURNING member_id`,
        [deadline, now, memberIds]
      );
      rows.forEach((row) => this.deadlineByMemberId.set(row.member_id, deadline));
    }
  }

  private async scheduleRelease() {
    const handoff = await createHandoffFixture(this.deployment);
    const releaseAt = getFutureTimestamp(this.deployment, DAY_MS);
    await handoff.armRule({ trigger: 'scheduled', releaseAt });
    this.unansweredHandoffs.push(handoff);
  }

  private async missCheckIn() {
    const handoff = await createHandoffFixture(this.deployment);
    await handoff.armRule();
    await this.deployment.queryRows(
      `WITH missed AS (UPDATE check_ins SET last_at = last_at - $1::interval WHERE owner_id = $2)
       UPDATE handoff_rules SET next_evaluation_at = next_evaluation_at - $1::interval WHERE member_id = $3`,
      ['10 days', handoff.owner.id, handoff.successor.memberId]
    );
    this.unansweredHandoffs.push(handoff);
  }

  private async requestAccess() {
    const handoff = await createHandoffFixture(this.deployment);
    await handoff.requestAccess(RECORD_TEXT.emergencyReason);
    this.unansweredHandoffs.push(handoff);
  }

  private async denyRequest() {
    const handoff = await createHandoffFixture(this.deployment);
    await handoff.requestAccess(RECORD_TEXT.emergencyReason);
    await handoff.decideRequest('deny');
    this.deniedHandoffs.push(handoff);
  }
}

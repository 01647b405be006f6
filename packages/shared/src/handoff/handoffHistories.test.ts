import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  historyArbitrary,
  outagesArbitrary,
  TICK_COUNT,
} from '../../test/handoffHistories/arbitraries';
import { InMemoryHandoff } from '../../test/handoffHistories/InMemoryHandoff';
import { findViolation } from '../../test/handoffHistories/oracle';

it(
  'makes no early, missed or unnotified transition in 5,000 histories',
  { timeout: 60_000 },
  () => {
    const property = fc.property(historyArbitrary, outagesArbitrary, (history, outages) => {
      const handoff = new InMemoryHandoff(history, outages);

      const observations = Array.from({ length: TICK_COUNT + 1 }, (_, tick) =>
        handoff.runTick(tick)
      );

      expect(findViolation(history, outages, observations)).toBeNull();
    });

    fc.assert(property, { seed: 20270301, numRuns: 5000 });
  }
);

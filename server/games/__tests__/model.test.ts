import { test } from 'vitest';
import { MINUTE } from '@core/time';
import { siteForTests } from '@testing/vitestSite';
import { Model, randomRolls } from './model';

const server = await siteForTests({ settings: { RATE_LIMIT_SCALE: '1000' } });

test(
  '10,000 random operations break no rule of seats, time or the waitlist',
  { timeout: 10 * MINUTE },
  async () => {
    const model = await Model.open(server);
    for (const rolls of randomRolls(2027, 10_000)) {
      await model.wait(await model.act(rolls));
      await model.check();
    }
    await model.checkAtEnd();
  },
);

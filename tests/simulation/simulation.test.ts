import { ACTIONS } from '@/domain/actions';
import { HOUR } from '@/domain/time';

import { memoryServer, type Request } from './memoryServer';
import { simulate } from './simulate';

const seed = process.env.UPHELD_SEED ?? 'upheld';
const actions = Number(process.env.UPHELD_SIMULATED_ACTIONS ?? 1000);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test(
  `of ${actions} random actions on two devices, none is leaked, lost or miscounted (seed ${seed})`,
  async () => {
    const { failure, made, notSent, kinds } = await simulate(seed, actions);
    if (failure) throw new Error(failure);
    expect([...kinds].sort()).toEqual(Object.keys(ACTIONS).sort());
    // Refusing everything would keep every promise too.
    expect(notSent).toBeGreaterThan(0);
    expect(notSent).toBeLessThan(made / 5);
  },
  HOUR,
);

test('the simulation catches a server that ignores the audience that was shown', async () => {
  const asShared = (name: string, value: object) =>
    name === 'commitment' || name === 'post' ? { ...value, visibility: 'peers' } : value;
  function carelessServer() {
    const server = memoryServer();
    const sendActions = (request: Request) =>
      server.sendActions(JSON.parse(JSON.stringify(request, asShared)));
    return { ...server, sendActions };
  }
  const { failure } = await simulate('careless/22', 4000, carelessServer);
  expect(failure).toMatch(/^leaked: /);
});

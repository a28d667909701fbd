import { addressesFrom } from '@/dev/addresses';

/** Tests have ports of their own, so they can run beside `npm run dev`. */
export const addresses = addressesFrom(Number(process.env.UPHELD_TEST_PORT ?? 7200));

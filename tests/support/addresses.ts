import { addressesFrom } from '@/dev/addresses';

/** Tests have ports of their own, so they can run beside `npm run dev`. */
export const addresses = addressesFrom(Number(process.env.UPHELD_TEST_PORT ?? 7200));

/** A caller's IP address, from a range that is kept for examples. */
export const NETWORK = '203.0.113.7';

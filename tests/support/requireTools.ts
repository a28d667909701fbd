import { runWithLifetime } from '@/dev/stack/lifetime';
import { requireChromium, requireEmulatorTools } from '@/dev/stack/prerequisites';

// Says what is missing now, and not after the minutes of tests that need none of it.
runWithLifetime(async () => {
  requireEmulatorTools();
  requireChromium();
});

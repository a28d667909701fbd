import { runOperator } from '@/ops/operator/commandLine';
import { runTool } from '@/ops/tool';

import { addressesFrom } from './addresses';
import { sharedMemoryMediaStore } from './server/services';
import { connectAdmin } from './stack/admin';

// The operator's tool on the local stack, whose photos are in a stand-in.

const addresses = addressesFrom(Number(process.env.UPHELD_DEV_PORT ?? 7100));

runTool(() =>
  runOperator((projectId) => ({
    ...connectAdmin(addresses, projectId),
    services: { media: sharedMemoryMediaStore(addresses) },
  })),
);

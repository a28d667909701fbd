/** The Firebase CLI never reaches a real project whose id starts with `demo-`. */
export const PROJECT_ID = 'demo-upheld';
export const LOOPBACK = '127.0.0.1';

/** A stack takes a run of ports that starts at the app's own, so several can run side by side. */
function portsFrom(first: number) {
  return {
    web: first,
    standIns: first + 1,
    smtp: first + 2,
    auth: first + 3,
    firestore: first + 4,
    functions: first + 5,
    firestoreSocket: first + 6,
    hub: first + 7,
    logging: first + 8,
    eventarc: first + 9,
    tasks: first + 10,
    firestoreRelay: first + 11,
  };
}

export function addressesFrom(firstPort: number, host = LOOPBACK) {
  const ports = portsFrom(firstPort);
  return {
    host,
    ports,
    webUrl: `http://${host}:${ports.web}`,
    standInsUrl: `http://${host}:${ports.standIns}`,
    authUrl: `http://${host}:${ports.auth}`,
    firestoreHost: `${host}:${ports.firestoreRelay}`,
    functionsUrl: `http://${host}:${ports.functions}/${PROJECT_ID}/us-central1`,
  };
}

export type Addresses = ReturnType<typeof addressesFrom>;

import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { addressesFrom } from '../addresses';
import { connectStandIns } from '../standIns/api';

const servedFrom = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
const [host, port] = String(servedFrom).split(':');

/** The rest of the stack runs beside the server that this bundle came from. */
export const addresses = addressesFrom(Number(port), host);
export const standIns = connectStandIns(addresses.standInsUrl);

import AsyncStorage from '@react-native-async-storage/async-storage';
// @ts-expect-error The package's types describe its browser build, which lacks this export.
import { getReactNativePersistence, type Persistence } from 'firebase/auth';

export const authPersistence: Persistence = getReactNativePersistence(AsyncStorage);

import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../keyValueStorage';

export const deviceKeyValueStorage: KeyValueStorage = AsyncStorage;

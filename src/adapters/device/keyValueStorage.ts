import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/adapters/keyValueStorage';

export const keyValueStorage: KeyValueStorage = AsyncStorage;

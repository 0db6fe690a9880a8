// Hermes has no `crypto.getRandomValues`, which uuid calls.
import 'react-native-get-random-values';

import { v4 as generateUuid } from 'uuid';

export function generateId(): string {
  return generateUuid();
}

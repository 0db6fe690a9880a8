import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAppStores } from '@/stores/hooks';
import type { RunRequest } from '@/stores/playerStore';

/** Returns the function that starts a run and opens the player. `steps` must already be free of skipped steps. */
export function useStartRun(): (request: RunRequest) => void {
  const { player } = useAppStores();
  const navigation = useNavigation();
  return useCallback(
    (request) => {
      if (player.getState().startRun(request)) navigation.navigate('Player');
    },
    [navigation, player],
  );
}

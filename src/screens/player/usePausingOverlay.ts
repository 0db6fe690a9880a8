import { useState } from 'react';

import { useAppStores } from '@/stores/hooks';

interface PausingOverlay<Content> {
  /** Null while the overlay is closed. */
  content: Content | null;
  open: (content: Content) => void;
  close: () => void;
}

/** The state of a sheet or dialog that pauses the run. Closing it resumes only a run that it paused itself. */
export function usePausingOverlay<Content>(): PausingOverlay<Content> {
  const { player } = useAppStores();
  const [content, setContent] = useState<Content | null>(null);
  return {
    content,
    open: (newContent) => {
      player.getState().dispatch({ type: 'pause', reason: 'overlay' });
      setContent(newContent);
    },
    close: () => {
      const { run, dispatch } = player.getState();
      if (run?.state.pauseReason === 'overlay') dispatch({ type: 'resume' });
      setContent(null);
    },
  };
}

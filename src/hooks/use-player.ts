import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { createPlayer } from '@/stores/player';

import { useIsScreenVisible } from './use-database-query';

/** The caller re-renders only when playback opens or closes, not on each frame. */
export function usePlayer(resetKey: string) {
  const [player] = useState(createPlayer);
  const isVisible = useIsScreenVisible();
  const isOpen = useStore(player.state, state => state.frame !== null);

  useEffect(() => player.close, [player, resetKey]);
  useEffect(() => player.pause, [player, isVisible]);

  return { player, isOpen };
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { CallPlayer, type PlaybackState } from '../services/audio/CallPlayer';
import type { Sound } from '../types/species';
import { useIsForeground } from './useIsForeground';

interface CallPlayback extends PlaybackState {
  playCall(): void;
  stopCall(): void;
}

/** Playback stops when the screen loses focus or the app leaves the foreground. */
export function useCallPlayback({ filePath }: Sound): CallPlayback {
  const { adapters, packStorage } = useServices();
  const [player] = useState(() => new CallPlayer(adapters.audioPlayer));
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isFocused && isForeground) {
      return () => player.stopCall();
    }
  }, [player, isFocused, isForeground]);

  return {
    ...useStore(player.store),
    playCall: () => player.playCall(packStorage.resolvePath(filePath)),
    stopCall: () => player.stopCall(),
  };
}

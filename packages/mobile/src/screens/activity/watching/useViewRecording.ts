import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../../context/ServicesContext';
import type { WatchSummary } from '../../../domain/watch';
import { recordWatchView } from '../../../services/api/watches';

const VIEW_INTERVAL_MS = 30_000;

/** Tells the traveller that the user is watching, only while that is true. */
export function useViewRecording({ id, isOpen, alertedAt }: WatchSummary) {
  const { http, systemStatus } = useServices();
  const isFocused = useIsFocused();
  const isVisible = useStore(
    systemStatus.store,
    status => isFocused && status.isForeground && status.isOnline
  );
  // A failure is not shown: the next interval repeats the request.
  const { mutate: recordView } = useMutation({
    mutationFn: (watchId: string) => recordWatchView(http, watchId),
  });

  // A repeated SOS changes `alertedAt`, and has to be marked as seen again.
  useEffect(() => {
    if (!isVisible) return;
    recordView(id);
    if (!isOpen) return;
    const timer = setInterval(() => recordView(id), VIEW_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [recordView, id, isOpen, alertedAt, isVisible]);
}

// The Pothole prompt: the suspected points of past drives, on a map.

import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { MapLayout } from '../../components/map/MapLayout';
import { useServices } from '../../context/ServicesContext';
import { useInitialCamera } from '../../hooks/useInitialCamera';
import { PotholeReviewSheet } from './PotholeReviewSheet';

export function PotholePromptScreen() {
  const navigation = useNavigation();
  const { statusStore } = useServices().drive;
  const isMoving = useStore(statusStore, status => status.isMoving);
  const isFocused = useIsFocused();

  // Unanswered points stay on the home sheet until after the drive.
  useEffect(() => {
    if (isMoving && isFocused) navigation.goBack();
  }, [navigation, isMoving, isFocused]);

  return (
    <MapLayout initialCamera={useInitialCamera()} showsTraffic={false}>
      <PotholeReviewSheet onClose={() => navigation.goBack()} />
    </MapLayout>
  );
}

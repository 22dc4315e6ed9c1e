// The SOS from its countdown to its end. One route, so no transition delays it.

import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard, StatusBar } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { isEmergency } from '../../domain/panic';
import { PanicActiveView } from './PanicActiveView';
import { PanicCountdownView } from './PanicCountdownView';
import { PanicEndedView } from './PanicEndedView';

export function PanicScreen() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { store } = useServices().panic;
  const phase = useStore(store, state => state.phase);
  const countdownEndsAtMs = useStore(store, state => state.countdownEndsAtMs);
  const isEmpty = phase === 'idle' && countdownEndsAtMs === null;

  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    if (isEmpty && isFocused && navigation.canGoBack()) navigation.goBack();
  }, [navigation, isEmpty, isFocused]);

  if (isEmpty) return null;
  if (countdownEndsAtMs === null && !isEmergency(phase)) {
    return <PanicEndedView />;
  }
  return (
    <>
      {isFocused && <StatusBar barStyle="light-content" />}
      {countdownEndsAtMs === null ? (
        <PanicActiveView />
      ) : (
        <PanicCountdownView endsAtMs={countdownEndsAtMs} />
      )}
    </>
  );
}

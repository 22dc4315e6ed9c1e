// How a watch ended. It shows no location.

import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import { Screen } from '../../../components/layout/Screen';
import { describeWatch } from '../../../domain/watchMessages';
import type { Watch } from '../../../services/api/watches';
import { useTodayMs } from '../useTodayMs';
import { WATCH_APPEARANCES } from '../watchAppearances';
import { CallEmergencyButton } from './CallEmergencyButton';
import { OptOutControl } from './OptOutControl';

export function EndedWatchView({ watch }: { watch: Watch }) {
  const navigation = useNavigation();
  const { state, title, summary } = describeWatch(watch, useTodayMs());
  const { icon, tone } = WATCH_APPEARANCES[state];
  const isUnresolved = state === 'alertExpired';
  const advice = isUnresolved
    ? ' If you haven’t heard from them, try to reach them now.'
    : '';
  useAnnouncement(title);

  const footer = (
    <>
      <Button label="Done" onPress={navigation.goBack} />
      {isUnresolved && <CallEmergencyButton />}
    </>
  );
  return (
    <Screen back={{ onPress: navigation.goBack }} footer={footer}>
      <EmptyState
        icon={icon}
        tone={tone}
        title={title}
        message={`${summary}, so their location is no longer shown.${advice}`}
      />
      <OptOutControl watch={watch} />
    </Screen>
  );
}

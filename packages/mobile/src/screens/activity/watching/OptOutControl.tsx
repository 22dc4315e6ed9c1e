// Stops every message from the traveller, or turns them back on.

import BellOff from 'lucide-react-native/icons/bell-off';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { Notice } from '../../../components/feedback/Notice';
import { AppText } from '../../../components/text/AppText';
import { useServices } from '../../../context/ServicesContext';
import { getFirstName } from '../../../domain/formatting';
import { useAction } from '../../../hooks/useAction';
import { setWatchOptOut, type Watch } from '../../../services/api/watches';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/metrics';

export function OptOutControl({ watch }: { watch: Watch }) {
  const { feedback, http } = useServices();
  const firstName = getFirstName(watch.travellerName);
  const setOptOut = useAction(
    (isOptedOut: boolean) => setWatchOptOut(http, watch.id, isOptedOut),
    ['watches']
  );

  async function handleStopPress() {
    const isConfirmed = await feedback.askConfirmation({
      title: `Stop messages from ${firstName}?`,
      message:
        'You won’t be told if they raise an SOS or miss a check-in, and they’ll see that they can’t reach you. Once you leave this screen, only a link that they sent you can undo this.',
      confirmLabel: 'Stop messages',
      isDestructive: true,
    });
    if (isConfirmed) setOptOut.mutate(true);
  }

  if (watch.isOptedOut) {
    return (
      <Notice
        icon={BellOff}
        tone="warning"
        title={`Messages from ${firstName} are off`}
        action={{
          label: 'Turn them back on',
          onPress: () => setOptOut.mutate(false),
        }}
      />
    );
  }
  return (
    <Touchable
      disabled={setOptOut.isPending}
      onPress={handleStopPress}
      style={styles.link}
    >
      <AppText variant="detail" color="textSecondary" style={styles.label}>
        Stop messages from {firstName}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -spacing.s,
  },
  label: { textDecorationLine: 'underline' },
});

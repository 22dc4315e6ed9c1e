// An SOS in progress: call, read out the location, follow each delivery.

import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Siren from 'lucide-react-native/icons/siren';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/controls/Button';
import { Column } from '../../components/layout/Column';
import { useIsCompactLayout } from '../../components/layout/useIsCompactLayout';
import { AppText } from '../../components/text/AppText';
import { usePalette } from '../../context/PaletteContext';
import { useServices } from '../../context/ServicesContext';
import { spacing } from '../../theme/metrics';
import { LocationReadout } from './LocationReadout';
import { PanicContacts } from './PanicContacts';
import { PanicHeader } from './PanicHeader';
import { usePanicStatus } from './usePanicStatus';

export function PanicActiveView() {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { feedback, panic } = useServices();
  const status = usePanicStatus();
  const isCompact = useIsCompactLayout();

  async function handleSafePress() {
    const isConfirmed = await feedback.askConfirmation({
      title: 'End your SOS?',
      message:
        'Your contacts will be told that you’re safe, and the SOS stops sharing your location.',
      confirmLabel: 'Yes, I’m safe',
      cancelLabel: 'Keep SOS on',
    });
    if (isConfirmed) panic.resolveAlert();
  }

  const header = <PanicHeader status={status} />;
  const resendControl = (
    <Column gap="s">
      <Button
        label="Send SOS again"
        icon={Siren}
        variant="destructive"
        onPress={panic.raiseAlert}
      />
      {status.alert && (
        <AppText variant="detail" color="textSecondary" align="center">
          Each contact is alerted at most once in 2 minutes.
        </AppText>
      )}
    </Column>
  );
  // While the SOS is unsent, only the SMS composer reaches anyone.
  const areContactsFirst = status.isUnsent;
  return (
    <Column
      isFlexible
      style={{
        backgroundColor: palette.background,
        paddingBottom: insets.bottom,
      }}
    >
      <View style={{ height: insets.top, backgroundColor: palette.sos }} />
      {/* A fixed header would leave a compact layout too little room. */}
      {!isCompact && header}
      <ScrollView bounces={false} tabIndex={0}>
        {isCompact && header}
        <Column gap="gutter" style={styles.content}>
          {status.phase === 'refused' && resendControl}
          {areContactsFirst && <PanicContacts status={status} />}
          <LocationReadout alert={status.alert} />
          {!areContactsFirst && <PanicContacts status={status} />}
          {status.phase === 'active' && resendControl}
        </Column>
      </ScrollView>
      <View style={[styles.footer, { borderColor: palette.border }]}>
        <Button
          label="I’m safe"
          icon={ShieldCheck}
          size="large"
          onPress={handleSafePress}
        />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.gutter },
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.m,
    borderTopWidth: 1,
  },
});

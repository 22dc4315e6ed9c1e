// An SOS in progress: call, read out the location, follow each delivery.

import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Siren from 'lucide-react-native/icons/siren';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/controls/Button';
import { Column } from '../../components/layout/Column';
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
      <ScrollView bounces={false}>
        <PanicHeader status={status} />
        <Column gap="gutter" style={styles.content}>
          {areContactsFirst && <PanicContacts status={status} />}
          <LocationReadout alert={status.alert} />
          {!areContactsFirst && <PanicContacts status={status} />}
          {status.phase !== 'raising' && (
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
          )}
        </Column>
      </ScrollView>
      <View style={styles.footer}>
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
  content: { padding: spacing.gutter, paddingBottom: spacing.s },
  footer: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.m },
});

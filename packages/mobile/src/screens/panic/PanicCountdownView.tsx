// Five seconds in which to cancel an SOS.

import X from 'lucide-react-native/icons/x';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { Button } from '../../components/controls/Button';
import { Column } from '../../components/layout/Column';
import { useBackButton } from '../../components/layout/useBackButton';
import { AppText } from '../../components/text/AppText';
import { usePalette } from '../../context/PaletteContext';
import { useServices } from '../../context/ServicesContext';
import { getPanicReadyContacts } from '../../domain/contacts';
import { useContacts } from '../../hooks/useContacts';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePermission } from '../../hooks/usePermission';
import { spacing } from '../../theme/metrics';
import { CountdownDial } from './CountdownDial';
import { CountdownRecipients } from './CountdownRecipients';
import { EmergencyCallButton } from './EmergencyCallButton';

// The height of everything but the dial, at the default text size.
const CONTENT_HEIGHT = 420;
// The part of that height that grows with the text size.
const TEXT_HEIGHT = 170;
const MAX_FONT_SCALE = 1.5;
const MIN_DIAL_SIZE = 130;
const MAX_DIAL_SIZE = 300;

export function PanicCountdownView({ endsAtMs }: { endsAtMs: number }) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const { panic } = useServices();
  const isOnline = useIsOnline();
  const hasLocation = usePermission('location').isGranted;
  const { data: allContacts } = useContacts();
  const contacts = getPanicReadyContacts(allContacts ?? []);
  useBackButton(panic.cancelCountdown);

  const contentHeight = CONTENT_HEIGHT + TEXT_HEIGHT * (fontScale - 1);
  const freeHeight = height - insets.top - insets.bottom - contentHeight;
  const dialSize = Math.min(Math.max(freeHeight, MIN_DIAL_SIZE), MAX_DIAL_SIZE);

  function getExplanation(): string {
    if (allContacts && contacts.length === 0) {
      return 'You have no contacts to alert.\nCall for help now.';
    }
    if (!isOnline)
      return 'You’re offline.\nIt’s sent as soon as you reconnect.';
    return hasLocation
      ? 'Your contacts get your live location when the countdown ends.'
      : 'Your contacts are alerted when the countdown ends.';
  }

  return (
    <Column
      isFlexible
      style={{
        backgroundColor: palette.sos,
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
      }}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Column gap="s" style={styles.heading}>
          <AppText
            role="heading"
            variant="display"
            color="onSolid"
            align="center"
            maxFontSizeMultiplier={1.3}
          >
            Sending SOS
          </AppText>
          <AppText
            color="onSolid"
            weight="medium"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {getExplanation()}
          </AppText>
        </Column>
        {/* Above the dial, so that it is not mistaken for Cancel. */}
        {contacts.length === 0 && (
          <Column style={styles.call}>
            <EmergencyCallButton />
          </Column>
        )}
        <CountdownDial endsAtMs={endsAtMs} size={dialSize} />
        {contacts.length > 0 && <CountdownRecipients contacts={contacts} />}
      </ScrollView>
      <Column gap="m" style={styles.footer}>
        <Button
          label="Cancel"
          icon={X}
          variant="lightOnSos"
          size="large"
          onPress={panic.cancelCountdown}
        />
        <Button
          label="Send now"
          variant="deepOnSos"
          onPress={panic.raiseAlert}
        />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: spacing.s,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.s,
  },
  heading: { maxWidth: 310 },
  call: { alignSelf: 'stretch' },
  footer: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.m },
});

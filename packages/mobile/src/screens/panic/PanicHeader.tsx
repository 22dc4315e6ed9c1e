// The red top of the SOS screen: what is happening, then the emergency call.

import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { useAnnouncement } from '../../components/feedback/useAnnouncement';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { useIsCompactLayout } from '../../components/layout/useIsCompactLayout';
import { AppText } from '../../components/text/AppText';
import { usePalette } from '../../context/PaletteContext';
import { spacing } from '../../theme/metrics';
import { ElapsedTime } from './ElapsedTime';
import { EmergencyCallButton } from './EmergencyCallButton';
import { PanicSubtitle } from './PanicSubtitle';
import { getEmergencyTitle, type PanicStatus } from './usePanicStatus';

export function PanicHeader({ status }: { status: PanicStatus }) {
  const palette = usePalette();
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const { alert, queuedAtMs } = status;
  const startedAtMs = alert ? Date.parse(alert.startedAt) : queuedAtMs;
  const title = getEmergencyTitle(status);
  useAnnouncement(title);

  return (
    <Column gap="l" style={[styles.header, { backgroundColor: palette.sos }]}>
      <Column gap="xs">
        <Row gap="xs" style={styles.titleRow}>
          <IconButton
            icon={ChevronLeft}
            label="Back"
            variant="plain"
            color="onSolid"
            onPress={navigation.goBack}
          />
          <AppText
            role="heading"
            variant="title"
            weight="bold"
            color="onSolid"
            maxFontSizeMultiplier={1.3}
            style={[styles.title, !isCompact && styles.largeTitle]}
          >
            {title}
          </AppText>
          {startedAtMs !== null && <ElapsedTime startedAtMs={startedAtMs} />}
        </Row>
        <PanicSubtitle status={status} />
      </Column>
      <EmergencyCallButton />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.gutter, paddingTop: spacing.s },
  titleRow: { marginLeft: -spacing.l },
  title: { flex: 1, marginLeft: -spacing.s },
  largeTitle: { fontSize: 28, lineHeight: 34 },
});

// An explanation inside a screen or a sheet, with an optional action.

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { radii, spacing } from '../../theme/metrics';
import { toneColors, type Tone } from '../../theme/palette';
import { TextLink } from '../controls/TextLink';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';

export interface NoticeProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function Notice({
  icon,
  title,
  message,
  tone = 'neutral',
  action,
}: NoticeProps) {
  const palette = usePalette();
  const { foreground, background } = toneColors[tone];
  return (
    <Row
      gap="m"
      align="flex-start"
      style={[styles.notice, { backgroundColor: palette[background] }]}
    >
      <Icon icon={icon} color={foreground} />
      <Column isFlexible gap="xs" align="flex-start">
        <AppText variant="compact" weight="semiBold">
          {title}
        </AppText>
        {message ? <AppText variant="detail">{message}</AppText> : null}
        {action && <TextLink {...action} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.m + 2, borderRadius: radii.m },
});

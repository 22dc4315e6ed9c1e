// Says why there is nothing to show, and what to do next.

import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import { Button } from '../controls/Button';
import { Column } from '../layout/Column';
import { useIsLargeText } from '../layout/useIsLargeText';
import { useIsNarrowPhone } from '../layout/useIsNarrowPhone';
import { AppText } from '../text/AppText';
import { IconCircle } from '../text/IconCircle';
import type { NoticeProps } from './Notice';

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
}: NoticeProps) {
  const isNarrow = useIsNarrowPhone();
  const isLargeText = useIsLargeText();
  return (
    <Column
      gap={isNarrow ? 'm' : 'l'}
      align="center"
      style={[styles.container, isNarrow && styles.narrowContainer]}
    >
      <IconCircle icon={icon} tone={tone} size={isNarrow ? 48 : 72} />
      <Column gap="xs" style={[styles.text, !isLargeText && styles.shortLines]}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText
          variant="compact"
          weight="regular"
          color="textSecondary"
          align="center"
        >
          {message}
        </AppText>
      </Column>
      {action && (
        <Column style={styles.action}>
          <Button {...action} variant="secondary" />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.xl,
  },
  narrowContainer: { paddingVertical: spacing.xs },
  text: { width: '100%' },
  shortLines: { maxWidth: 320 },
  action: { minWidth: 180, maxWidth: '100%' },
});

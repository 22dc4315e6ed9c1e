// A setting's name beside its control, or above it where both do not fit.

import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { spacing } from '../../theme/metrics';

export function ControlRow({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  return (
    <Row justify="space-between" wraps style={styles.row}>
      <AppText variant="row" weight="medium" style={styles.title}>
        {title}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { paddingVertical: spacing.xs },
  row: {
    paddingLeft: spacing.l,
    paddingRight: spacing.m,
    columnGap: 0,
    paddingVertical: spacing.s,
    rowGap: 0,
  },
});

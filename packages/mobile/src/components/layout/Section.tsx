// Content under an uppercase label, with an optional footnote.

import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../text/AppText';
import { Column } from './Column';
import { Row } from './Row';

interface SectionProps extends PropsWithChildren {
  title: string;
  /** Shown opposite the title: a count or a link. */
  accessory?: ReactNode;
  footnote?: string;
}

export function Section({
  title,
  accessory,
  footnote,
  children,
}: SectionProps) {
  return (
    <Column gap="s">
      <Row justify="space-between" wraps style={styles.heading}>
        <AppText role="heading" variant="label" color="textSecondary">
          {title}
        </AppText>
        {accessory}
      </Row>
      {children}
      {footnote ? (
        <AppText variant="detail" color="textSecondary">
          {footnote}
        </AppText>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ heading: { rowGap: 0 } });

// Stand-in rows for a list that is loading, in the layout that the list will have.

import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import { Card } from '../layout/Card';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { RowGroup } from '../layout/RowGroup';
import { Skeleton } from './Skeleton';
import { SkeletonShape } from './SkeletonShape';

interface SkeletonRowsProps {
  rowCount?: number;
  /** `flush` has no card, `rows` share one, and `cards` have one each. */
  layout?: 'flush' | 'rows' | 'cards';
}

function SkeletonRow({ isInset }: { isInset: boolean }) {
  return (
    <Row gap="m" style={isInset ? styles.insetRow : styles.flushRow}>
      <SkeletonShape width={44} height={44} />
      <Column isFlexible gap="s">
        <SkeletonShape width="55%" height={14} />
        <SkeletonShape width="80%" height={11} />
      </Column>
    </Row>
  );
}

function SkeletonCard() {
  return (
    <Card style={styles.card}>
      <SkeletonShape width={88} height={88} radius="m" />
      <Column isFlexible gap="m">
        <SkeletonShape width="70%" height={14} />
        <SkeletonShape width="90%" height={11} />
        <SkeletonShape width="40%" height={11} />
      </Column>
    </Card>
  );
}

export function SkeletonRows({
  rowCount = 4,
  layout = 'flush',
}: SkeletonRowsProps) {
  const rows = Array.from({ length: rowCount }, (_, index) =>
    layout === 'cards' ? (
      <SkeletonCard key={index} />
    ) : (
      <SkeletonRow key={index} isInset={layout === 'rows'} />
    )
  );
  return (
    <Skeleton>
      {layout === 'rows' ? <RowGroup>{rows}</RowGroup> : rows}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  flushRow: { paddingVertical: spacing.m },
  insetRow: { padding: spacing.l },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.m,
    marginBottom: spacing.m,
  },
});

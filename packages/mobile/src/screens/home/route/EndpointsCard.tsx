// Where a route starts and ends, joined by a line. Children follow a divider.

import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { Card } from '../../../components/layout/Card';
import { Divider } from '../../../components/layout/Divider';
import { Row } from '../../../components/layout/Row';
import { AppText } from '../../../components/text/AppText';
import { usePalette } from '../../../context/PaletteContext';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../theme/metrics';

export interface Endpoint {
  name: string;
  /** Shows `name` as a prompt. */
  isPlaceholder?: boolean;
  onPress: () => void;
  /** Shown beside the endpoint's button, so it may be a button. */
  trailing?: ReactNode;
}

interface EndpointsCardProps extends PropsWithChildren {
  origin: Endpoint;
  destination: Endpoint;
}

const DOT_SIZE = 12;

export function EndpointsCard({
  origin,
  destination,
  children,
}: EndpointsCardProps) {
  return (
    <Card isPadded={false}>
      <View style={styles.endpoints}>
        <EndpointRow {...origin} isOrigin />
        <EndpointRow {...destination} isOrigin={false} />
      </View>
      {children ? <Divider /> : null}
      {children}
    </Card>
  );
}

function EndpointRow({
  name,
  isPlaceholder,
  onPress,
  trailing,
  isOrigin,
}: Endpoint & { isOrigin: boolean }) {
  const palette = usePalette();
  const dotColors = {
    borderColor: palette.accent,
    backgroundColor: isOrigin ? palette.card : palette.accent,
  };
  return (
    <Row align="stretch" gap="m">
      <View style={styles.rail}>
        <View
          style={[
            styles.line,
            isOrigin ? styles.lineBelow : styles.lineAbove,
            { backgroundColor: palette.stepLine },
          ]}
        />
        <View style={[styles.dot, dotColors]} />
      </View>
      <Row wraps gap="xs" justify="flex-end" style={styles.content}>
        <Touchable
          aria-label={`${isOrigin ? 'From' : 'To'}: ${name}`}
          onPress={() => onPress()}
          style={styles.button}
        >
          <AppText
            variant="row"
            weight="medium"
            color={isPlaceholder ? 'accent' : 'text'}
            numberOfLines={2}
          >
            {name}
          </AppText>
        </Touchable>
        {trailing}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  endpoints: {
    paddingVertical: spacing.xs,
    paddingLeft: spacing.l,
    paddingRight: spacing.m,
  },
  rail: { width: DOT_SIZE, alignItems: 'center', justifyContent: 'center' },
  line: { position: 'absolute', width: 4, height: '50%' },
  lineAbove: { top: 0 },
  lineBelow: { bottom: 0 },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 3,
    borderRadius: radii.round,
  },
  content: { flex: 1 },
  button: {
    flexGrow: 1,
    flexBasis: 96,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.xs,
  },
});

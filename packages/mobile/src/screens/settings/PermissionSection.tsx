// Each permission's status, why a missing one matters, and the way to the system settings.

import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/controls/ListRow';
import { Touchable } from '../../components/controls/Touchable';
import { Row } from '../../components/layout/Row';
import { RowGroup } from '../../components/layout/RowGroup';
import { Section } from '../../components/layout/Section';
import { AppText } from '../../components/text/AppText';
import { Badge } from '../../components/text/Badge';
import { useServices } from '../../context/ServicesContext';
import {
  PERMISSION_EXPLANATIONS,
  usePermission,
} from '../../hooks/usePermission';
import type { PermissionName } from '../../services/device/system';
import { spacing } from '../../theme/metrics';

function PermissionRow({
  name,
  title,
}: {
  name: PermissionName;
  title: string;
}) {
  const { isGranted, ensurePermission } = usePermission(name);
  const locationPermission = usePermission('location');

  async function handlePress() {
    // Both systems grant "Always" only after foreground access.
    if (
      name !== 'backgroundLocation' ||
      (await locationPermission.ensurePermission())
    ) {
      await ensurePermission();
    }
  }

  const badge = isGranted ? (
    <Badge label="On" tone="success" icon={Check} />
  ) : (
    <Badge label="Off" tone="warning" icon={TriangleAlert} />
  );
  const summary = (
    <Row justify="space-between" wraps>
      <AppText variant="row" weight="medium">
        {title}
      </AppText>
      {badge}
    </Row>
  );

  if (isGranted)
    return (
      <View accessible style={styles.row}>
        {summary}
      </View>
    );
  return (
    <Touchable onPress={handlePress} style={styles.row}>
      {summary}
      <AppText variant="detail" color="textSecondary">
        {PERMISSION_EXPLANATIONS[name].message}
      </AppText>
      <AppText variant="compact" weight="semiBold" color="accent">
        Turn on
      </AppText>
    </Touchable>
  );
}

export function PermissionSection() {
  const { permissions } = useServices().device;
  return (
    <Section title="Permissions">
      <RowGroup>
        <PermissionRow name="location" title="Location" />
        <PermissionRow name="backgroundLocation" title="Background location" />
        <PermissionRow name="notifications" title="Notifications" />
        <ListRow
          title="Open system settings"
          titleColor="accent"
          onPress={() => permissions.openSystemSettings()}
        />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.s,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.m + 2,
  },
});

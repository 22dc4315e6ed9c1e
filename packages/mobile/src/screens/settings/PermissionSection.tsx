// Each permission's status and reason, and the way to the system settings.

import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ListRow } from '../../components/controls/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { Section } from '../../components/layout/Section';
import { Badge } from '../../components/text/Badge';
import { useServices } from '../../context/ServicesContext';
import {
  PERMISSION_EXPLANATIONS,
  usePermission,
} from '../../hooks/usePermission';
import type { PermissionName } from '../../services/device/system';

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

  return (
    <ListRow
      title={title}
      subtitle={PERMISSION_EXPLANATIONS[name].message}
      trailing={
        isGranted ? (
          <Badge label="On" tone="success" icon={Check} />
        ) : (
          <Badge label="Off" tone="warning" icon={TriangleAlert} />
        )
      }
      onPress={isGranted ? undefined : handlePress}
    />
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

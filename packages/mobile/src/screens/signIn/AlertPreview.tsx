// How an SOS names the user, updated as they type.

import Siren from 'lucide-react-native/icons/siren';
import { useWatch, type Control } from 'react-hook-form';
import { ListRow } from '../../components/controls/ListRow';
import type { ProfileValues } from '../../components/forms/ProfileFields';
import { RowGroup } from '../../components/layout/RowGroup';
import { Section } from '../../components/layout/Section';
import { IconCircle } from '../../components/text/IconCircle';

export function AlertPreview({ control }: { control: Control<ProfileValues> }) {
  const name = useWatch({ control, name: 'displayName' }).trim();
  const phone = useWatch({ control, name: 'phone' }).trim();
  return (
    <Section title="What an SOS tells them">
      <RowGroup>
        <ListRow
          title={name ? `${name} needs help` : 'Who needs help'}
          subtitle={
            phone
              ? `Your live location, and ${phone} to call`
              : 'Your live location'
          }
          leading={<IconCircle icon={Siren} tone="danger" />}
        />
      </RowGroup>
    </Section>
  );
}

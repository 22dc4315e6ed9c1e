// The Settings tab.

import { useNavigation } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Ticket from 'lucide-react-native/icons/ticket';
import type { LucideIcon } from 'lucide-react-native';
import { ListRow } from '../../components/controls/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { AppText } from '../../components/text/AppText';
import { Avatar } from '../../components/text/Avatar';
import { Icon } from '../../components/text/Icon';
import { useUser } from '../../hooks/useSession';
import { AccountSection } from './AccountSection';
import { DisplaySection } from './DisplaySection';
import { PermissionSection } from './PermissionSection';
import { WarningSection } from './WarningSection';

interface LinkRowProps {
  icon: LucideIcon;
  title: string;
  screen:
    | 'MyBookings'
    | 'MyDriverProfile'
    | 'ModerationQueue'
    | 'Privacy'
    | 'Licences';
}

function LinkRow({ icon, title, screen }: LinkRowProps) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={title}
      leading={<Icon icon={icon} color="accent" />}
      onPress={() => navigation.navigate(screen)}
    />
  );
}

export function UserSettingsScreen() {
  const navigation = useNavigation();
  const user = useUser();
  return (
    <Screen title="Settings">
      <RowGroup>
        <ListRow
          title={user.displayName}
          leading={<Avatar name={user.displayName} size={48} />}
          onPress={() => navigation.navigate('ProfileEditor')}
        >
          <AppText
            variant="detail"
            color="textSecondary"
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {user.email}
          </AppText>
        </ListRow>
        <LinkRow icon={Ticket} title="My bookings" screen="MyBookings" />
        <LinkRow
          icon={CarFront}
          title="My driver profile"
          screen="MyDriverProfile"
        />
        {user.isModerator && (
          <LinkRow
            icon={Flag}
            title="Moderation queue"
            screen="ModerationQueue"
          />
        )}
      </RowGroup>
      <WarningSection />
      <DisplaySection />
      <PermissionSection />
      <Section title="About">
        <RowGroup>
          <LinkRow icon={Lock} title="Privacy" screen="Privacy" />
          <LinkRow
            icon={ScrollText}
            title="Licences and map data"
            screen="Licences"
          />
        </RowGroup>
      </Section>
      <AccountSection />
    </Screen>
  );
}

// Credits the map data, the font and the app's libraries.

import { useNavigation } from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import libraries from '../../assets/libraries.json';
import { ListRow } from '../../components/controls/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { Icon } from '../../components/text/Icon';
import { useExternalActions } from '../../hooks/useExternalActions';

const MAP_CREDITS = [
  {
    name: '© OpenStreetMap contributors',
    licence: 'Roads and places, under the Open Database License',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    name: '© Mapbox',
    licence: 'Map tiles and traffic',
    url: 'https://www.mapbox.com/about/maps/',
  },
  {
    name: 'Valhalla',
    licence: 'Routing, under the MIT License',
    url: 'https://github.com/valhalla/valhalla',
  },
];

const FONT_CREDITS = [
  {
    name: 'Inter',
    licence: 'SIL Open Font License 1.1',
    url: 'https://github.com/rsms/inter',
  },
];

const SECTIONS = [
  { title: 'Map data', credits: MAP_CREDITS },
  { title: 'Font', credits: FONT_CREDITS },
  { title: 'Libraries', credits: libraries },
];

export function LicencesScreen() {
  const navigation = useNavigation();
  const { openUrl } = useExternalActions();
  return (
    <Screen
      back={{ label: 'Settings', onPress: navigation.goBack }}
      title="Licences"
    >
      {SECTIONS.map(({ title, credits }) => (
        <Section key={title} title={title}>
          <RowGroup>
            {credits.map(({ name, licence, url }) => (
              <ListRow
                key={name}
                role="link"
                title={name}
                subtitle={licence}
                trailing={
                  <Icon icon={ExternalLink} size={16} color="textSecondary" />
                }
                onPress={() => openUrl(url)}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
    </Screen>
  );
}

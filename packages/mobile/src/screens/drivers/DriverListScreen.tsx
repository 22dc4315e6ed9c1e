// The trusted drivers, highest score first, with search and filters.

import { useNavigation } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { SearchField } from '../../components/controls/SearchField';
import { TextLink } from '../../components/controls/TextLink';
import { EmptyState } from '../../components/feedback/EmptyState';
import { PagedList } from '../../components/feedback/PagedList';
import { Column } from '../../components/layout/Column';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { Section } from '../../components/layout/Section';
import { AppText } from '../../components/text/AppText';
import { formatCount } from '../../domain/formatting';
import { MAX_DRIVER_QUERY_LENGTH } from '../../domain/driver';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useOwnDriverProfile } from '../../hooks/useDriver';
import { DriverFilterChips, type ChipFilter } from './DriverFilterChips';
import { DriverRow } from './DriverRow';
import { useDrivers } from './useDriverQueries';

export function DriverListScreen() {
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<ChipFilter>({});
  const query = useDebouncedValue(searchText.trim());
  const driversQuery = useDrivers({ query, ...filter });
  const hasProfile = Boolean(useOwnDriverProfile().data);
  const totalCount = driversQuery.data?.totalCount;

  const handleOpenProfile = () => navigation.navigate('MyDriverProfile');
  function handleClearFilters() {
    setSearchText('');
    setFilter({});
  }

  const header = (
    <Column gap="l">
      <Column gap="s">
        <SearchField
          label="Search by name or area"
          value={searchText}
          maxLength={MAX_DRIVER_QUERY_LENGTH}
          onChangeText={setSearchText}
        />
        <DriverFilterChips
          filter={filter}
          onChange={changes => setFilter(old => ({ ...old, ...changes }))}
        />
      </Column>
      {totalCount ? (
        <Section
          title="Highest score first"
          accessory={
            <AppText aria-live="polite" variant="detail" color="textSecondary">
              {formatCount(totalCount, 'driver')}
            </AppText>
          }
        />
      ) : null}
    </Column>
  );

  const emptyState =
    query || filter.area || filter.vehicleType ? (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title="No drivers match"
        message="Try another name, area or vehicle."
        action={{ label: 'Show all drivers', onPress: handleClearFilters }}
      />
    ) : (
      <EmptyState
        icon={CarFront}
        title="No drivers yet"
        message="Drivers appear here with the ratings that travellers give them. Do you drive others?"
        action={{ label: 'Create a profile', onPress: handleOpenProfile }}
      />
    );

  return (
    <ScreenFrame
      back={{ label: 'Map', onPress: navigation.goBack }}
      title="Drivers"
      titleAccessory={
        <TextLink
          icon={CarFront}
          label={hasProfile ? 'My profile' : 'I’m a driver'}
          onPress={handleOpenProfile}
        />
      }
    >
      <PagedList
        query={driversQuery}
        header={header}
        renderItem={driver => <DriverRow driver={driver} />}
        emptyState={emptyState}
      />
    </ScreenFrame>
  );
}

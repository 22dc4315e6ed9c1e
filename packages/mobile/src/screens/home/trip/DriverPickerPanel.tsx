// Chooses one of the listed drivers for a trip, or none.

import { keepPreviousData, useQuery } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { SearchField } from '../../../components/controls/SearchField';
import { SelectableRow } from '../../../components/controls/SelectableRow';
import { Notice } from '../../../components/feedback/Notice';
import { SkeletonRows } from '../../../components/feedback/SkeletonRows';
import { RowGroup } from '../../../components/layout/RowGroup';
import { SheetPanel } from '../../../components/map/SheetPanel';
import { AppText } from '../../../components/text/AppText';
import { Avatar } from '../../../components/text/Avatar';
import { useServices } from '../../../context/ServicesContext';
import {
  MAX_DRIVER_QUERY_LENGTH,
  formatVehicleName,
} from '../../../domain/driver';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { fetchDrivers } from '../../../services/api/drivers';
import { SheetQueryContent } from '../SheetQueryContent';

interface DriverPickerPanelProps {
  driverId: string | null;
  onChange: (driverId: string | null) => void;
  onClose: () => void;
}

export function DriverPickerPanel({
  driverId,
  onChange,
  onClose,
}: DriverPickerPanelProps) {
  const { http } = useServices();
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const driversQuery = useQuery({
    queryKey: ['drivers', 'picker', query],
    queryFn: () => fetchDrivers(http, { query }),
    placeholderData: keepPreviousData,
  });

  function handleSelect(selectedId: string | null) {
    onChange(selectedId);
    onClose();
  }

  return (
    <SheetPanel
      size="full"
      title="Who’s driving?"
      onClose={onClose}
      header={
        <SearchField
          label="Search drivers"
          value={searchText}
          maxLength={MAX_DRIVER_QUERY_LENGTH}
          onChangeText={setSearchText}
        />
      }
    >
      <RowGroup>
        <SelectableRow
          role="radio"
          title="No named driver"
          isSelected={driverId === null}
          onPress={() => handleSelect(null)}
        />
      </RowGroup>
      <SheetQueryContent
        query={driversQuery}
        errorTitle="Couldn’t load the drivers"
        skeleton={<SkeletonRows layout="rows" />}
      >
        {({ items, nextCursor }) =>
          items.length === 0 ? (
            <Notice
              icon={SearchX}
              title="No drivers found"
              message="Only drivers listed in Waykeep can be named."
            />
          ) : (
            <>
              <RowGroup>
                {items.map(driver => (
                  <SelectableRow
                    key={driver.id}
                    role="radio"
                    leading={<Avatar name={driver.displayName} size={32} />}
                    title={driver.displayName}
                    subtitle={[formatVehicleName(driver), driver.plate]
                      .filter(Boolean)
                      .join(' · ')}
                    isSelected={driver.id === driverId}
                    onPress={() => handleSelect(driver.id)}
                  />
                ))}
              </RowGroup>
              {nextCursor && (
                <AppText variant="detail" color="textSecondary" align="center">
                  Search by name to find more.
                </AppText>
              )}
            </>
          )
        }
      </SheetQueryContent>
    </SheetPanel>
  );
}

// Whom the SOS will reach, and how.

import { StyleSheet, View } from 'react-native';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { usePalette } from '../../context/PaletteContext';
import type { Contact } from '../../domain/contacts';
import { formatList, getFirstName, getInitials } from '../../domain/formatting';
import { radii } from '../../theme/metrics';

const MAX_COLUMN_COUNT = 4;
// Push is not promised, since the phone does not know who has an account.
const CHANNEL_NAMES = [
  ['sms', 'SMS'],
  ['email', 'e-mail'],
] as const;

function getColumns(contacts: Contact[]) {
  const columns = contacts.map(({ id, name }) => ({
    id,
    symbol: getInitials(name),
    caption: getFirstName(name),
  }));
  if (columns.length <= MAX_COLUMN_COUNT) return columns;
  const shownCount = MAX_COLUMN_COUNT - 1;
  return [
    ...columns.slice(0, shownCount),
    { id: 'more', symbol: `+${columns.length - shownCount}`, caption: 'more' },
  ];
}

export function CountdownRecipients({ contacts }: { contacts: Contact[] }) {
  const palette = usePalette();
  const channelNames = CHANNEL_NAMES.filter(([channel]) =>
    contacts.some(contact => contact.channels[channel] === 'available')
  ).map(([, name]) => name);
  return (
    <Column gap="m" align="center">
      <Row gap="xs" align="flex-start">
        {getColumns(contacts).map(({ id, symbol, caption }) => (
          <Column key={id} gap="s" align="center" style={styles.column}>
            <View style={[styles.circle, { backgroundColor: palette.onSolid }]}>
              <AppText variant="row" color="sosDeep" allowFontScaling={false}>
                {symbol}
              </AppText>
            </View>
            <AppText
              variant="compact"
              color="onSolid"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.caption}
            >
              {caption}
            </AppText>
          </Column>
        ))}
      </Row>
      <AppText
        variant="compact"
        color="onSolid"
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        By {formatList(channelNames)}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  column: { width: 66 },
  caption: { maxWidth: '100%' },
  circle: {
    width: 50,
    height: 50,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

import type { StaticScreenProps } from '@react-navigation/native';

export function ContactEditorScreen(
  _props: StaticScreenProps<{ contactId: string } | undefined>
) {
  return null;
}

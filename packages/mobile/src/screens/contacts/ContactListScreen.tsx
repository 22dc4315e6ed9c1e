export function ContactListScreen() {
  return null;
}

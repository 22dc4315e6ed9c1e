export function ContactsSetupScreen() {
  return null;
}

export function ContactsReadyChip() {
  return null;
}

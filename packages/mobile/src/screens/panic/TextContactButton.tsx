// Opens the phone's SMS composer for one recipient, which works without data.

import MessageSquare from 'lucide-react-native/icons/message-square';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { useIsLargeText } from '../../components/layout/useIsLargeText';
import { useServices } from '../../context/ServicesContext';
import type { Recipient } from '../../domain/deliveries';
import { buildSosText } from '../../domain/panic';
import { useContacts } from '../../hooks/useContacts';
import { useExternalActions } from '../../hooks/useExternalActions';

interface TextContactButtonProps {
  recipient: Recipient;
  message: 'sos' | 'safe';
}

export function TextContactButton({
  recipient,
  message,
}: TextContactButtonProps) {
  const { location } = useServices();
  const { composeSms } = useExternalActions();
  const { data: contacts } = useContacts();
  const isLargeText = useIsLargeText();
  const phone = contacts?.find(({ id }) => id === recipient.contactId)?.phone;
  if (!phone) return null;

  function buildText(): string {
    if (message === 'safe') return 'I’m safe now. I no longer need help.';
    const { fix } = location.store.getState();
    return buildSosText(fix, recipient.linkUrl, Date.now());
  }

  const label = `Text ${recipient.name}`;
  const buttonProps = {
    icon: MessageSquare,
    variant: 'secondary',
    onPress: () => composeSms(phone, buildText()),
  } as const;
  return isLargeText ? (
    <IconButton {...buttonProps} label={label} size={52} />
  ) : (
    <Button
      {...buttonProps}
      label="Text"
      accessibilityLabel={label}
      size="small"
    />
  );
}

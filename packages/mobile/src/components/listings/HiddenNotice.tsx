// Tells the author that moderation has hidden their content.

import EyeOff from 'lucide-react-native/icons/eye-off';
import { Notice } from '../feedback/Notice';

const MESSAGES = {
  profile: 'travellers can’t see it or your tours',
  review: 'others can’t see it and it doesn’t count',
  tour: 'travellers can’t see or book it',
};

export function HiddenNotice({ kind }: { kind: keyof typeof MESSAGES }) {
  return (
    <Notice
      icon={EyeOff}
      tone="warning"
      title={`Your ${kind} is hidden`}
      message={`It was reported, so ${MESSAGES[kind]}. Only a moderator can restore it.`}
    />
  );
}

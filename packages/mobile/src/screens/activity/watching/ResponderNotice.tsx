// Who has answered an alert with "I'm on it".

import Hand from 'lucide-react-native/icons/hand';
import { Notice } from '../../../components/feedback/Notice';
import { formatList } from '../../../domain/formatting';
import type { Watch } from '../../../services/api/watches';

export function ResponderNotice({ watch }: { watch: Watch }) {
  const otherNames = watch.acknowledgements.map(({ name }) => name);
  const names = watch.acknowledgedAt ? ['You', ...otherNames] : otherNames;
  if (names.length === 0) return null;
  const verb = watch.acknowledgedAt || names.length > 1 ? 'are' : 'is';
  return (
    <Notice
      icon={Hand}
      tone="success"
      title={`${formatList(names)} ${verb} on it`}
    />
  );
}

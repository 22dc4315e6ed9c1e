// Which events a contact hears about, and on which channels.

import { useController, useWatch, type Control } from 'react-hook-form';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { Section } from '../../components/layout/Section';
import { CHANNEL_LABELS } from '../../domain/contacts';
import { CONTACT_EVENTS } from './contactEvents';
import type { ContactValues } from './useContactForm';

interface ContactSwitchesProps {
  control: Control<ContactValues>;
}

interface FormSwitchProps extends ContactSwitchesProps {
  name: Exclude<keyof ContactValues, 'name' | 'phone' | 'email'>;
  title: string;
  subtitle?: string;
}

function FormSwitch({ control, name, ...rowProps }: FormSwitchProps) {
  const { field } = useController({ control, name });
  return (
    <SwitchRow {...rowProps} value={field.value} onChange={field.onChange} />
  );
}

export function ContactSwitches({ control }: ContactSwitchesProps) {
  const [phone, email] = useWatch({ control, name: ['phone', 'email'] });
  const missingEmailHint = email.trim() ? undefined : 'Needs an e-mail address';
  return (
    <>
      <Section title="Tell them about">
        <RowGroup>
          {CONTACT_EVENTS.map(({ name, title, subtitle }) => (
            <FormSwitch
              key={name}
              control={control}
              name={name}
              title={title}
              subtitle={subtitle}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title="Reach them by">
        <RowGroup>
          <FormSwitch
            control={control}
            name="viaSms"
            title={CHANNEL_LABELS.sms}
            subtitle={phone.trim() ? undefined : 'Needs a phone number'}
          />
          <FormSwitch
            control={control}
            name="viaEmail"
            title={CHANNEL_LABELS.email}
            subtitle={missingEmailHint}
          />
          <FormSwitch
            control={control}
            name="viaPush"
            title={CHANNEL_LABELS.push}
            subtitle={
              missingEmailHint ?? 'If they use Waykeep with this e-mail'
            }
          />
        </RowGroup>
      </Section>
    </>
  );
}

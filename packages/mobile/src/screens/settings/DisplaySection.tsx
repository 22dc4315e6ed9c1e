// Units and theme.

import { ChipGroup } from '../../components/controls/ChipGroup';
import { RowGroup } from '../../components/layout/RowGroup';
import { Section } from '../../components/layout/Section';
import { useSetting } from '../../hooks/useSetting';
import { ControlRow } from './ControlRow';

const UNIT_OPTIONS = [
  { value: 'metric', label: 'Kilometres' },
  { value: 'imperial', label: 'Miles' },
] as const;

const THEME_OPTIONS = [
  { value: 'system', label: 'Auto' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function DisplaySection() {
  const [units, setUnits] = useSetting('units');
  const [theme, setTheme] = useSetting('theme');
  return (
    <Section title="Display">
      <RowGroup>
        <ControlRow title="Units">
          <ChipGroup
            label="Units"
            options={UNIT_OPTIONS}
            value={units}
            onChange={setUnits}
          />
        </ControlRow>
        <ControlRow title="Theme">
          <ChipGroup
            label="Theme"
            options={THEME_OPTIONS}
            value={theme}
            onChange={setTheme}
          />
        </ControlRow>
      </RowGroup>
    </Section>
  );
}

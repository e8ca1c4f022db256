import { useSettings } from '../../hooks/useSettings';
import { SegmentedControl } from '../forms';
import { Column, SectionTitle } from '../layout';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function ThemeSettings() {
  const { settings, updateSettings } = useSettings();
  return (
    <Column>
      <SectionTitle title="Theme" />
      <SegmentedControl
        accessibilityLabel="Theme"
        options={THEME_OPTIONS}
        value={settings.theme}
        onChange={theme => updateSettings({ theme })}
      />
    </Column>
  );
}

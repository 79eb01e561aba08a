import type { Theme } from '@/api';
import { saveTheme, selectTheme, useAppDispatch, useAppSelector } from '@/store';
import { SegmentedControl, type SegmentOption } from '@/ui';

import { SettingsSection } from './SettingsGroup';

const THEME_OPTIONS: SegmentOption<Theme>[] = [
  { value: 'system', label: 'System', icon: 'phone-portrait-outline' },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
];

export function ThemeSection() {
  const dispatch = useAppDispatch();
  const theme = useAppSelector(selectTheme);
  return (
    <SettingsSection title="Theme">
      <SegmentedControl
        label="Theme"
        options={THEME_OPTIONS}
        value={theme}
        onChange={(selectedTheme) => dispatch(saveTheme(selectedTheme))}
      />
    </SettingsSection>
  );
}

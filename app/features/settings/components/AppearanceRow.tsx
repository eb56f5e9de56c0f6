import { useState, type ReactElement } from 'react';

import { IconBadge, ListRow, OptionSheet, type SheetOption } from '@/components';
import { useTheme, type Appearance } from '@/context/ThemeContext';

const options: SheetOption<Appearance>[] = [
  { value: 'system', label: 'System', description: "Follows this phone's setting" },
  { value: 'light', label: 'Light', description: 'Easiest to read in sunlight' },
  { value: 'dark', label: 'Dark', description: 'Less glare in dim hallways' },
];

export function AppearanceRow(): ReactElement {
  const { appearance, setAppearance } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title="Appearance"
        leading={<IconBadge icon="contrast" />}
        trailing={options.find(({ value }) => value === appearance)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Appearance"
        options={options}
        value={appearance}
        onChange={setAppearance}
      />
    </>
  );
}

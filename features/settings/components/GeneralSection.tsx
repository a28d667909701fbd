import { ZonePickerRow } from '@/features/timezone/components/ZonePickerRow';
import { useZoneSwitch } from '@/features/timezone/hooks/useZoneSwitch';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { useMember } from '@/shared/session/MemberProvider';
import { chooseAppearance, useAppearanceChoice } from '@/shared/theme/appearance';

import { ChoiceRow } from './ChoiceRow';
import { PreferenceRow } from './PreferenceRow';

const APPEARANCES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function GeneralSection() {
  const { zone } = useMember();
  const { switchTo, switching } = useZoneSwitch();
  const appearance = useAppearanceChoice();

  return (
    <>
      <SectionHeading title="General" />
      <RowGroup>
        <ZonePickerRow value={zone} busy={switching} onChange={switchTo} />
        <ChoiceRow
          icon="contrast-outline"
          label="Appearance"
          subtitle="On this device"
          options={APPEARANCES}
          value={appearance}
          onChange={chooseAppearance}
        />
        <PreferenceRow name="haptics" icon="pulse-outline" title="Haptics" subtitle="Feel each completion" />
      </RowGroup>
    </>
  );
}

import Banknote from 'lucide-react-native/icons/banknote';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Clock from 'lucide-react-native/icons/clock';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { memo } from 'react';
import { TONES } from '../../constants/colors';
import { currencyOptions } from '../../domain/money/currencies';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { selectPreferences } from '../../store/selectors/surroundings';
import {
  choosePreference,
  type PreferenceName,
} from '../../store/thunks/settings';
import type { Preferences } from '../../types/records/device';
import Card from '../common/Card';
import { WEEKDAY_OPTIONS } from '../pay/payOptions';
import PreferenceRow from './PreferenceRow';

const CLOCK_OPTIONS = [
  { value: 24, label: '24-hour', detail: '19:30' },
  { value: 12, label: '12-hour', detail: '7:30pm' },
] as const;

const APPEARANCE_OPTIONS = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

function PreferencesCard() {
  const dispatch = useAppDispatch();
  const chosen = useAppSelector(selectPreferences);
  const device = useAppSelector(state => state.surroundings);

  function setting<Name extends PreferenceName>(name: Name) {
    return {
      value: chosen?.[name],
      onChange: (value: Preferences[Name]) =>
        dispatch(choosePreference(name, value)),
    };
  }

  return (
    <Card divided>
      <PreferenceRow
        title="Week starts on"
        icon={CalendarRange}
        tone={TONES.cyan}
        options={WEEKDAY_OPTIONS}
        deviceValue={device.weekStart}
        {...setting('weekStart')}
      />
      <PreferenceRow
        title="Clock"
        icon={Clock}
        tone={TONES.blue}
        options={CLOCK_OPTIONS}
        deviceValue={device.clock}
        {...setting('clock')}
      />
      <PreferenceRow
        title="Currency for new bills"
        icon={Banknote}
        tone={TONES.green}
        options={currencyOptions(
          device.currency,
          chosen?.currency ?? device.currency,
        )}
        deviceValue={device.currency}
        {...setting('currency')}
      />
      <PreferenceRow
        title="Appearance"
        icon={SunMoon}
        tone={TONES.violet}
        options={APPEARANCE_OPTIONS}
        {...setting('appearance')}
      />
    </Card>
  );
}

export default memo(PreferencesCard);

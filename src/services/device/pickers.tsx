import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet } from 'react-native';
import { PALETTES } from '../../constants/colors';
import { PRESSED_OPACITY } from '../../constants/layout';
import { dayAt, instantOf } from '../../domain/days';
import type { PickerServices, PickerTriggerProps } from '../pickers';

type Mode = PickerTriggerProps['mode'];

// A time is picked in UTC, where no clock change can skip it. A day is picked at
// local noon, because Android reads the earliest and latest in the phone's zone.
function toMoment(mode: Mode, value: string): Date {
  return new Date(
    mode === 'date' ? instantOf(value, '12:00') : `2000-01-01T${value}:00Z`,
  );
}

function fromMoment(mode: Mode, moment: Date): string {
  return mode === 'date'
    ? dayAt(moment.getTime())
    : moment.toISOString().slice(11, 16);
}

/** iOS takes its clock and first weekday from a locale. */
function localeFor({ mode, clock, weekStart }: PickerTriggerProps): string {
  return (mode === 'time' ? clock === 12 : weekStart === 0) ? 'en-US' : 'en-GB';
}

function PickerTrigger(props: PickerTriggerProps) {
  const { mode, label, min, max, scheme, onChange, PickerSheet } = props;
  const [draft, setDraft] = useState<Date>();
  const options = {
    mode,
    timeZoneName: mode === 'time' ? 'UTC' : undefined,
    minimumDate: min ? toMoment(mode, min) : undefined,
    maximumDate: max ? toMoment(mode, max) : undefined,
  };

  function open() {
    Keyboard.dismiss();
    const value = toMoment(mode, props.value ?? props.suggestion);
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...options,
        value,
        is24Hour: props.clock === 24,
        firstDayOfWeek: props.weekStart,
        onValueChange: (_, moment) => onChange(fromMoment(mode, moment)),
      });
    } else {
      setDraft(value);
    }
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={props.wording}
        onPress={open}
        style={({ pressed }) => pressed && styles.held}
      >
        {props.children}
      </Pressable>
      {draft && (
        <PickerSheet
          title={label}
          onClose={() => setDraft(undefined)}
          onDone={() => {
            setDraft(undefined);
            onChange(fromMoment(mode, draft));
          }}
        >
          <DateTimePicker
            {...options}
            value={draft}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale={localeFor(props)}
            themeVariant={scheme}
            accentColor={PALETTES[scheme].link}
            onValueChange={(_, moment) => setDraft(moment)}
            style={styles.wheel}
          />
        </PickerSheet>
      )}
    </>
  );
}

export const devicePickers: PickerServices = { PickerTrigger };

const styles = StyleSheet.create({
  held: { opacity: PRESSED_OPACITY },
  wheel: { alignSelf: 'center' },
});

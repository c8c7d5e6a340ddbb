import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import { ALARM_NAMES } from '../../domain/alarms/alarmWords';
import { USUAL_PLAN } from '../../domain/alarms/plans';
import { readMinutes } from '../../domain/counts';
import { useLayout } from '../../hooks/useLayout';
import type { AlarmKind } from '../../types/alarms';
import { LONGEST_OFFSET } from '../../types/records/alarms';
import IconTile from '../common/IconTile';
import Stepper from '../common/Stepper';
import SwitchRow from '../common/SwitchRow';
import { ALARM_LOOKS } from './alarmLooks';

interface Props {
  kind: AlarmKind;
  /** The clock time that the minutes come to. */
  time?: string;
  value: number | null;
  onChange(minutes: number | null): void;
  error?: string;
}

function OffsetField({ kind, time, value, onChange, error }: Props) {
  const { isNarrow } = useLayout();
  const [setAside, keep] = useState<number | null>(USUAL_PLAN[`${kind}Min`]);

  function include(on: boolean) {
    keep(value);
    onChange(on ? setAside : null);
  }

  return (
    <View style={value !== null && styles.open}>
      <SwitchRow
        label={ALARM_NAMES[kind]}
        detail={time ?? 'Left out'}
        leading={<IconTile {...ALARM_LOOKS[kind]} />}
        value={value !== null}
        onChange={include}
      />
      {value !== null && (
        <Stepper
          label={`${ALARM_NAMES[kind]}, minutes before the start`}
          value={value}
          onChange={onChange}
          error={error}
          read={readMinutes}
          min={0}
          max={LONGEST_OFFSET}
          step={5}
          unit={isNarrow ? 'min' : 'min before'}
          hideLabel
        />
      )}
    </View>
  );
}

export default memo(OffsetField);

const styles = StyleSheet.create({ open: { paddingBottom: SPACE.lg } });

import Eraser from 'lucide-react-native/icons/eraser';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { dutySignature, isSameDuty } from '../../domain/shifts/duty';
import type { Brush } from '../../domain/shifts/fillIn';
import { useLayout } from '../../hooks/useLayout';
import type { ClockStyle } from '../../types/conventions';
import type { Duty } from '../../types/records/rota';
import DutySwatch from './DutySwatch';
import ToolSwatch from './ToolSwatch';

/** The least screen, in unscaled text, that has room for a month and two rows of four. */
const TWO_ROWS = { width: 350, height: 720 };

/** With the tools, these fill a phone's two rows. Older duties follow, a scroll away. */
const DUTIES_IN_VIEW = 6;

interface Props {
  besideMonth: boolean;
  duties: readonly Duty[];
  brush?: Brush;
  clock: ClockStyle;
  onPick(brush: Brush): void;
  onNewDuty(): void;
}

function DutyPalette({
  besideMonth,
  duties,
  brush,
  clock,
  onPick,
  onNewDuty,
}: Props) {
  const { width, height, fontScale } = useWindowDimensions();
  const { isTablet, isWide } = useLayout();
  const oneRow =
    !besideMonth &&
    duties.length > 0 &&
    (width / fontScale < TWO_ROWS.width ||
      height / fontScale < TWO_ROWS.height);
  const usual = isTablet ? styles.eighth : styles.quarter;
  const share = isWide || duties.length === 0 ? styles.half : usual;
  const swatches = duties.map(duty => (
    <DutySwatch
      key={dutySignature(duty)}
      duty={duty}
      clock={clock}
      chosen={typeof brush === 'object' && isSameDuty(brush, duty)}
      onPress={() => onPick(duty)}
      style={oneRow ? styles.fitted : share}
    />
  ));
  const toolWidth = oneRow ? styles.slim : share;
  const tools = (
    <>
      <ToolSwatch
        icon={Eraser}
        label="Clear"
        chosen={brush === 'clear'}
        onPress={() => onPick('clear')}
        style={toolWidth}
      />
      <ToolSwatch
        icon={Plus}
        label="New duty"
        onPress={onNewDuty}
        style={toolWidth}
      />
    </>
  );

  // Keyed so that a new duty, which comes first, is in view.
  return oneRow ? (
    <View style={styles.across}>
      <ScrollView key={duties.length} horizontal>
        {swatches}
      </ScrollView>
      {tools}
    </View>
  ) : (
    <ScrollView
      key={duties.length}
      style={!besideMonth && styles.capped}
      contentContainerStyle={styles.wrapped}
    >
      {swatches.slice(0, DUTIES_IN_VIEW)}
      {tools}
      {swatches.slice(DUTIES_IN_VIEW)}
    </ScrollView>
  );
}

export default memo(DutyPalette);

const styles = StyleSheet.create({
  across: { flexDirection: 'row' },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
  capped: { flexGrow: 0, maxHeight: 168 },
  half: { width: '50%' },
  quarter: { width: '25%' },
  eighth: { width: '12.5%' },
  fitted: { minWidth: 88, maxWidth: 130 },
  slim: { width: 58 },
});

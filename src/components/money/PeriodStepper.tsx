import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { periodInWords, periodName } from '../../domain/bills/billWords';
import { useAppSelector } from '../../hooks/store';
import { selectPayWindow } from '../../store/selectors/money';
import IconButton from '../common/IconButton';
import Text from '../common/Text';

interface Props {
  periodsAhead: number;
  onChange(periodsAhead: number): void;
}

function PeriodStepper({ periodsAhead, onChange }: Props) {
  const window = useAppSelector(state => selectPayWindow(state, periodsAhead));
  return (
    <View style={styles.line}>
      <IconButton
        variant="tinted"
        icon={ChevronLeft}
        label="Previous pay period"
        disabled={periodsAhead === 0}
        onPress={() => onChange(periodsAhead - 1)}
      />
      <View aria-live="polite" style={styles.words}>
        <Text centred variant="row">
          {periodName(periodsAhead)}
        </Text>
        <Text centred variant="detail" tone="quiet">
          {periodInWords(window)}
        </Text>
      </View>
      <IconButton
        variant="tinted"
        icon={ChevronRight}
        label="Next pay period"
        onPress={() => onChange(periodsAhead + 1)}
      />
    </View>
  );
}

export default memo(PeriodStepper);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});

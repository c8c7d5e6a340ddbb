import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { TONES } from '../../constants/colors';
import { RADIUS, SIZE, SPACE } from '../../constants/layout';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

/** In the payday coin's gold, which stands out on a card and in the header, light or dark. */
function SetPayday() {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('PaySchedule')}
      style={styles.gold}
    >
      <CalendarClock size={SIZE.icon} color={TONES.coin.ink} />
      <Text variant="row" color={TONES.coin.ink} style={styles.words}>
        Set your payday
      </Text>
    </Touchable>
  );
}

export default memo(SetPayday);

const styles = StyleSheet.create({
  gold: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: SIZE.touch,
    marginVertical: SPACE.xxs,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.button,
    backgroundColor: TONES.coin.fill,
  },
  words: { flexShrink: 1 },
});

import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES } from '../../constants/colors';
import { RADIUS, SPACE } from '../../constants/layout';
import { useAppSelector } from '../../hooks/store';
import { selectUnreadIds } from '../../store/selectors/autoPaid';
import IconButton from '../common/IconButton';
import Text from '../common/Text';

function NoticesBell() {
  const navigation = useNavigation();
  const unread = useAppSelector(state => selectUnreadIds(state).length);
  return (
    <View>
      <IconButton
        variant="header"
        icon={Bell}
        label={unread > 0 ? `Paid notices, ${unread} new` : 'Paid notices'}
        onPress={() => navigation.navigate('PaidNotices')}
      />
      {unread > 0 && (
        <View aria-hidden style={styles.tally}>
          <Text variant="label" color={TONES.coin.ink} allowFontScaling={false}>
            {unread}
          </Text>
        </View>
      )}
    </View>
  );
}

export default memo(NoticesBell);

const styles = StyleSheet.create({
  tally: {
    position: 'absolute',
    top: -SPACE.xs,
    right: -SPACE.xs,
    minWidth: SPACE.xl,
    height: SPACE.xl,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.round,
    backgroundColor: TONES.coin.fill,
    pointerEvents: 'none',
  },
});

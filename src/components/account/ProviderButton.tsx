import { memo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { PROVIDER_LOOKS } from '../../constants/accountLooks';
import { RADIUS, SIZE, SPACE } from '../../constants/layout';
import { PROVIDER_MARKS } from '../../constants/providerMarks';
import { PROVIDER_NAMES } from '../../domain/account/userWords';
import type { Provider } from '../../types/account';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

interface Props {
  provider: Provider;
  busy: boolean;
  disabled: boolean;
  onPress(): void;
}

function ProviderButton({ provider, busy, disabled, onPress }: Props) {
  const { ink, fill, edge } = PROVIDER_LOOKS[provider];
  const { viewBox, shapes } = PROVIDER_MARKS[provider];
  const name = PROVIDER_NAMES[provider];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.frame, { backgroundColor: fill, borderColor: edge }]}
    >
      <View aria-hidden>
        {busy ? (
          <ActivityIndicator color={ink} />
        ) : (
          <Svg width={SIZE.icon} height={SIZE.icon} viewBox={viewBox}>
            {shapes.map(shape => (
              <Path key={shape.fill} {...shape} />
            ))}
          </Svg>
        )}
      </View>
      <Text variant="row" color={ink} centred style={styles.words}>
        {busy ? `Signing in with ${name}…` : `Sign in with ${name}`}
      </Text>
    </Touchable>
  );
}

export default memo(ProviderButton);

const styles = StyleSheet.create({
  frame: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.button,
  },
  words: { flexShrink: 1 },
});

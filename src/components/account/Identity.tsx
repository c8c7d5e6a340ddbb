import UserRound from 'lucide-react-native/icons/user-round';
import { memo } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { TONES } from '../../constants/colors';
import { SIZE } from '../../constants/layout';
import { breakable, PROVIDER_NAMES } from '../../domain/account/userWords';
import { listed } from '../../domain/words';
import { useTheme } from '../../hooks/useTheme';
import type { CloudUser } from '../../types/account';
import HeaderLead from '../common/HeaderLead';
import IconTile from '../common/IconTile';
import Text from '../common/Text';

interface Props {
  user: CloudUser | null | undefined;
}

function linesFor(user: Props['user']) {
  if (user === undefined) {
    return ['Signing in…', 'You can keep planning meanwhile.'];
  }
  if (user === null) {
    return ['Not signed in', 'Your plans are on this device only.'];
  }
  const ways = listed(user.providers.map(way => PROVIDER_NAMES[way]));
  return [
    `Signed in with ${ways}`,
    breakable(user.email) ?? 'No email address shared',
  ];
}

/** Who is signed in, for the header. */
function Identity({ user }: Props) {
  const palette = useTheme();
  const [standing, detail] = linesFor(user);
  const tone = user
    ? TONES.cyan
    : { ink: palette.onHeader, fill: palette.headerGlass };
  const tile =
    user === undefined ? (
      <ActivityIndicator
        aria-hidden
        color={palette.onHeader}
        style={styles.spinner}
      />
    ) : (
      <IconTile round icon={UserRound} size={SIZE.touch} tone={tone} />
    );
  return (
    <HeaderLead accessible tile={tile}>
      <Text variant="heading" tone="onHeader">
        {standing}
      </Text>
      <Text variant="detail" tone="onHeaderQuiet">
        {detail}
      </Text>
    </HeaderLead>
  );
}

export default memo(Identity);

const styles = StyleSheet.create({ spinner: { width: SIZE.touch } });

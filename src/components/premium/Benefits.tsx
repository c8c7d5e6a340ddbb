import CircleCheck from 'lucide-react-native/icons/circle-check';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import { memo } from 'react';
import { TONES } from '../../constants/colors';
import { SIZE } from '../../constants/layout';
import { TOPIC_LOOKS } from '../../constants/topicLooks';
import { useTheme } from '../../hooks/useTheme';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';

const BENEFITS = [
  {
    title: 'Automatic shift alarms',
    detail:
      'Wake-up, get-ready and leave-by alarms that move with your shifts.',
    tile: TOPIC_LOOKS.alarms,
  },
  {
    title: 'No ads',
    detail: 'Only your shifts and your bills.',
    tile: { icon: MegaphoneOff, tone: TONES.orange },
  },
  {
    title: 'On all your devices',
    detail: 'Sign in, and Premium comes with you.',
    tile: { icon: TabletSmartphone, tone: TONES.blue },
  },
];

interface Props {
  owned: boolean;
}

function Benefits({ owned }: Props) {
  const { success } = useTheme();
  return (
    <Card divided>
      {BENEFITS.map(({ title, detail, tile }) => (
        <ListRow
          key={title}
          title={title}
          detail={detail}
          leading={<IconTile {...tile} />}
          trailing={owned && <CircleCheck size={SIZE.icon} color={success} />}
        />
      ))}
    </Card>
  );
}

export default memo(Benefits);

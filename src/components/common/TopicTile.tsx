import { memo } from 'react';
import { TOPIC_LOOKS } from '../../constants/topicLooks';
import type { HelpTopic } from '../../types/help';
import IconTile from './IconTile';

interface Props {
  topic: HelpTopic;
}

function TopicTile({ topic }: Props) {
  return <IconTile {...TOPIC_LOOKS[topic]} />;
}

export default memo(TopicTile);

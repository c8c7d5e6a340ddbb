import { memo } from 'react';
import { GUIDES } from '../../constants/helpGuides';
import type { HelpTopic } from '../../types/help';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import TopicTile from '../common/TopicTile';

interface Props {
  topics: readonly HelpTopic[];
  onOpen?(topic: HelpTopic): void;
}

function GuideList({ topics, onOpen }: Props) {
  return (
    <Card divided>
      {topics.map(topic => (
        <ListRow
          key={topic}
          title={GUIDES[topic].title}
          detail={GUIDES[topic].summary}
          leading={<TopicTile topic={topic} />}
          onPress={onOpen && (() => onOpen(topic))}
        />
      ))}
    </Card>
  );
}

export default memo(GuideList);

import { memo } from 'react';
import { GUIDES } from '../../constants/helpGuides';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import Text from '../common/Text';
import TopicTile from '../common/TopicTile';

const TOPICS = ['shifts', 'people', 'paydays', 'backup'] as const;

/** Ends setup where there is no sign-in to offer. */
function Overview() {
  return (
    <>
      <Card divided>
        {TOPICS.map(topic => (
          <ListRow
            key={topic}
            title={GUIDES[topic].title}
            detail={GUIDES[topic].summary}
            leading={<TopicTile topic={topic} />}
          />
        ))}
      </Card>
      <Text variant="detail" tone="quiet" centred>
        Settings has a help guide for each.
      </Text>
    </>
  );
}

export default memo(Overview);

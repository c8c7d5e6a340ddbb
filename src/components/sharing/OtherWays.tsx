import FileText from 'lucide-react-native/icons/file-text';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { memo } from 'react';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';

interface Props {
  onSend(way: 'code' | 'file'): void;
}

function OtherWays({ onSend }: Props) {
  return (
    <Card divided>
      <ListRow
        title="Send the code alone"
        detail="If a chat app keeps only the picture"
        leading={<IconTile icon={MessageSquareText} />}
        onPress={() => onSend('code')}
      />
      <ListRow
        title="Send a rota file"
        detail="For email, or a nearby phone"
        leading={<IconTile icon={FileText} />}
        onPress={() => onSend('file')}
      />
    </Card>
  );
}

export default memo(OtherWays);

import Pencil from 'lucide-react-native/icons/pencil';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE } from '../../constants/layout';
import { standingInWords } from '../../domain/people/knownWords';
import { useAppSelector } from '../../hooks/store';
import { useLayout } from '../../hooks/useLayout';
import { selectRota } from '../../store/selectors/rotas';
import { selectToday } from '../../store/selectors/surroundings';
import type { Person } from '../../types/records/rota';
import Avatar from '../common/Avatar';
import Header from '../common/Header';
import IconButton from '../common/IconButton';
import Text from '../common/Text';

interface Props {
  person: Person;
  onBack(): void;
  onRename(): void;
}

/** The name has a line of its own, so that a long one is shown whole. */
function PersonHeader({ person, onBack, onRename }: Props) {
  const { titleGrowth } = useLayout();
  const rota = useAppSelector(state => selectRota(state, person.id));
  const today = useAppSelector(selectToday);
  return (
    <Header
      onBack={onBack}
      titleNode={
        <View style={styles.middle}>
          <Avatar person={person} size={SIZE.control} />
        </View>
      }
      actions={
        <IconButton
          icon={Pencil}
          label="Rename"
          variant="header"
          onPress={onRename}
        />
      }
    >
      <View>
        <Text
          role="heading"
          variant="title"
          tone="onHeader"
          centred
          maxFontSizeMultiplier={titleGrowth}
        >
          {person.name}
        </Text>
        <Text variant="detail" tone="onHeaderQuiet" centred>
          {standingInWords(person, rota, today)}
        </Text>
      </View>
    </Header>
  );
}

export default memo(PersonHeader);

const styles = StyleSheet.create({ middle: { alignItems: 'center' } });

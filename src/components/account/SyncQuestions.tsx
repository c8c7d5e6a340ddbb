import { memo } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { selectSyncQuestion } from '../../store/selectors/sync';
import { questionPutOff, syncAnswered } from '../../store/slices/sync';
import { toastShown } from '../../store/slices/toast';
import { signOut } from '../../store/thunks/account';
import type { SyncAnswer } from '../../types/sync';
import ChoiceSheet from '../common/ChoiceSheet';
import { sheetFor } from './questionSheets';

/** Asks what a first sync needs to know, over whichever screen is showing. */
function SyncQuestions() {
  const dispatch = useAppDispatch();
  const question = useAppSelector(selectSyncQuestion);

  async function reply(answer: SyncAnswer | 'signOut') {
    if (answer !== 'signOut') {
      dispatch(syncAnswered(answer));
      return;
    }
    const trouble = await dispatch(signOut('keep'));
    if (trouble) {
      dispatch(toastShown(trouble));
    }
  }

  if (!question) {
    return null;
  }
  const { options, ...words } = sheetFor(question);
  return (
    <ChoiceSheet
      key={question.about}
      {...words}
      choices={options.map(({ answer, ...choice }) => ({
        ...choice,
        onPress: () => reply(answer),
      }))}
      onClose={() => dispatch(questionPutOff())}
    />
  );
}

export default memo(SyncQuestions);

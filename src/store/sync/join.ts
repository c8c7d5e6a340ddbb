import { NO_RECORDS, withEntries } from '../../domain/records/tables';
import { cursorAfter } from '../../domain/sync/cursors';
import {
  COLLECTIONS,
  entryIn,
  syncableCount,
} from '../../domain/sync/documents';
import { joined, questionsOf } from '../../domain/sync/joining/joining';
import type { Entry, Records } from '../../types/records';
import type { ArrivedDoc, SyncAnswer, SyncQuestion } from '../../types/sync';
import { selectToday } from '../selectors/surroundings';
import { selectOutboxSize, selectSyncLink } from '../selectors/sync';
import { syncAnswered } from '../slices/sync';
import type { ListenerKit } from '../state';
import { eraseDevice } from '../thunks/sync';
import type { Run } from './run';

const DOCS_PER_READ = 500;

/** All that the account holds, with the cursors from which to listen for more. */
async function download({ cloud, report }: Run): Promise<Records> {
  const startedAt = await cloud.serverTime();
  const counts = await Promise.all(
    [...COLLECTIONS.values()].map(collection => cloud.count(collection)),
  );
  report({ connection: 'connecting' });
  const total = counts.reduce((sum, count) => sum + count, 0);
  const entries: Entry[] = [];
  let done = 0;
  for (const [index, [kind, collection]] of [...COLLECTIONS].entries()) {
    const docs: ArrivedDoc[] = [];
    let allRead = true;
    let more = counts[index] !== 0;
    while (more) {
      if (total > DOCS_PER_READ) {
        report({ progress: { direction: 'down', done, total } });
      }
      const page = await cloud.list(
        collection,
        DOCS_PER_READ,
        docs[docs.length - 1],
      );
      const read = page.flatMap(doc => entryIn(kind, doc) ?? []);
      docs.push(...page);
      entries.push(...read);
      allRead &&= read.length === page.length;
      more = page.length === DOCS_PER_READ;
      done = Math.min(done + page.length, total);
    }
    if (allRead) {
      entries.push(cursorAfter(NO_RECORDS, kind, docs, startedAt));
    }
  }
  report({ progress: null });
  return withEntries(NO_RECORDS, entries);
}

function ask({ listen }: ListenerKit, run: Run, question: SyncQuestion) {
  return new Promise<SyncAnswer>((resolve, reject) => {
    const stopListening = listen({
      predicate: action => run.stopped || syncAnswered.match(action),
      effect: action => {
        stopListening();
        if (!run.stopped && syncAnswered.match(action)) {
          resolve(action.payload);
        } else {
          reject(new Error('Sync stopped before the answer'));
        }
      },
    });
    run.report({ question });
  });
}

/** A device's first sign-in to an account. Nothing is merged or sent until every question is answered. */
export async function join(kit: ListenerKit, run: Run): Promise<void> {
  const { dispatch, getState } = kit;
  const holdsAnothersData =
    selectSyncLink(getState()) &&
    (selectOutboxSize(getState()) > 0 || syncableCount(run.records()) > 0);
  if (holdsAnothersData && !run.answers.otherAccount) {
    const answer = await ask(kit, run, { about: 'otherAccount' });
    run.answers.otherAccount = answer;
    if (answer === 'account') {
      await dispatch(eraseDevice());
    }
  }

  const account = await download(run);
  const meeting = () => ({
    device: run.records(),
    account,
    today: selectToday(getState()),
  });
  // The user can go on planning while a question waits, and so raise another.
  const unanswered = () =>
    questionsOf(meeting()).find(({ about }) => !run.answers[about]);
  for (let question = unanswered(); question; question = unanswered()) {
    run.answers[question.about] = await ask(kit, run, question);
  }
  const reading = await run.readClock();
  run.save(joined(meeting(), run.answers, run.cloud.uid, reading));
}

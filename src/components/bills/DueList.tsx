import { memo } from 'react';
import { totalInWords } from '../../domain/money/amounts';
import { useAppSelector } from '../../hooks/store';
import { selectCurrency } from '../../store/selectors/surroundings';
import type { Due } from '../../types/money';
import ShortList from '../common/ShortList';
import DueRow from './DueRow';

function dueRow(due: Due) {
  return <DueRow key={due.id} due={due} />;
}

interface Props {
  title: string;
  dues: readonly Due[];
  empty?: string;
}

function DueList({ dues, ...words }: Props) {
  const total = totalInWords(dues, useAppSelector(selectCurrency));
  return <ShortList {...words} total={total} items={dues} rowFor={dueRow} />;
}

export default memo(DueList);

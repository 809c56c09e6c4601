import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { RadioRow } from '@/components/RadioRow';
import { StackScreen } from '@/components/StackScreen';
import { parseCalendarDate } from '@/domain/calendarDate';
import type { DateOrderQuestion } from '@/domain/csv/dateOrder';
import type { EncodingChoice, TextEncoding } from '@/domain/csv/decodeText';
import type { ParseOptions } from '@/domain/csv/parseImportFile';
import { formatNumber } from '@/domain/formatCount';
import { Introduction } from '@/features/sharing/Introduction';
import { useRootNavigation } from '@/features/shell/useRootNavigation';
import { useApp } from '@/state/AppContext';

import { AnotherFileButton } from './AnotherFileButton';
import { DATE_ORDER_LABELS } from './importLabels';
import type { ImportFileState } from './useImportFile';

interface QuestionScreenProps {
  title: string;
  message: string;
  footnote: string;
  answers: { label: string; description: string; options: ParseOptions }[];
  importFile: ImportFileState;
}

const ENCODING_LABELS: Record<TextEncoding, string> = {
  'utf-8': 'Unicode',
  'windows-1252': 'Western, saved on Windows',
  shift_jis: 'Japanese',
  macintosh: 'Western, saved on a Mac',
};

/** No answer is preselected, since a wrong one misreads the whole file. */
function QuestionScreen(props: QuestionScreenProps): ReactElement {
  const { title, message, footnote, answers, importFile } = props;
  const navigation = useRootNavigation();
  const [selectedIndex, setSelectedIndex] = useState(-1);
  const selectedAnswer = answers[selectedIndex];
  return (
    <StackScreen
      title="Import"
      onBack={navigation.goBack}
      trailing={<AnotherFileButton importFile={importFile} />}
      footer={
        <Button
          label="Continue"
          isDisabled={!selectedAnswer}
          isLoading={importFile.isReading}
          onPress={() => selectedAnswer && importFile.applyOptions(selectedAnswer.options)}
        />
      }
    >
      <Introduction title={title} message={message} />
      <ListGroup footnote={footnote}>
        {answers.map(({ label, description }, index) => (
          <RadioRow
            key={description}
            label={label}
            description={description}
            isSelected={index === selectedIndex}
            onSelect={() => setSelectedIndex(index)}
          />
        ))}
      </ListGroup>
    </StackScreen>
  );
}

export function DateQuestionScreen({
  question,
  importFile,
}: {
  question: DateOrderQuestion;
  importFile: ImportFileState;
}): ReactElement {
  const { dateFormatter } = useApp();
  return (
    <QuestionScreen
      title={`Which day is ${question.dateText}?`}
      message={`This date on line ${formatNumber(question.lineNumber)} can be read more than one way.`}
      footnote="Your answer applies to the other dates in the file too."
      answers={question.choices.map(({ order, date }) => ({
        label: dateFormatter.formatLongDate(parseCalendarDate(date)),
        description: DATE_ORDER_LABELS[order],
        options: { dateOrder: order },
      }))}
      importFile={importFile}
    />
  );
}

export function EncodingQuestionScreen({
  choices,
  importFile,
}: {
  choices: readonly EncodingChoice[];
  importFile: ImportFileState;
}): ReactElement {
  return (
    <QuestionScreen
      title="Which one looks right?"
      message="This file is in an older text format, so some letters can be read more than one way."
      footnote="None of them? Open the file in your spreadsheet app, save it as “CSV UTF-8”, and choose it again."
      answers={choices.map(({ encoding, sample }) => ({
        label: sample,
        description: ENCODING_LABELS[encoding],
        options: { encoding },
      }))}
      importFile={importFile}
    />
  );
}

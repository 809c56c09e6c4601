import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import type { DateOrderQuestion } from '@/domain/csv/dateOrder';
import { createImportDraft, type ImportDraft } from '@/domain/csv/importDraft';
import {
  assertImportFileSize,
  parseImportFile,
  type ParseOptions,
  type ParseResult,
} from '@/domain/csv/parseImportFile';
import { RuleError } from '@/domain/RuleError';
import { useApp } from '@/state/AppContext';

import { waitForPaint } from './waitForPaint';

interface ImportSource {
  /** New for each picked file, so that its screens start without earlier selections. */
  id: string;
  fileName: string;
  bytes: Uint8Array;
  options: ParseOptions;
  /** The question that `options.dateOrder` answers, kept so that the answer can be changed. */
  dateQuestion?: DateOrderQuestion;
}

export type ImportStep = ImportSource &
  (Exclude<ParseResult, { status: 'parsed' }> | { status: 'parsed'; draft: ImportDraft });

export interface ImportFileState {
  /** Null until a file has been read. */
  step: ImportStep | null;
  isReading: boolean;
  errorMessage: string | null;
  pickFile: () => void;
  applyOptions: (options: ParseOptions) => void;
}

const READ_FAILURE_MESSAGE =
  'The file couldn’t be opened. If it’s in a cloud drive, download it first and try again.';

export function useImportFile(shelfId: string): ImportFileState {
  const { documentPicker } = useApp().services;
  const [step, setStep] = useState<ImportStep | null>(null);

  async function parseSource(source: ImportSource): Promise<void> {
    await waitForPaint();
    const result = parseImportFile(source.bytes, source.options);
    if (result.status !== 'parsed') setStep({ ...source, ...result });
    else setStep({ ...source, status: 'parsed', draft: createImportDraft(result.file, shelfId) });
  }

  async function readPickedFile(): Promise<void> {
    const pickedDocument = await documentPicker.pickDocument('csv');
    if (!pickedDocument) return;
    setStep(null);
    assertImportFileSize(pickedDocument.byteCount);
    const bytes = await pickedDocument.readBytes();
    await parseSource({ id: createUuid(), fileName: pickedDocument.name, bytes, options: {} });
  }

  async function parseAgain(options: ParseOptions): Promise<void> {
    if (!step) return;
    await parseSource({
      id: step.id,
      fileName: step.fileName,
      bytes: step.bytes,
      options: { ...step.options, ...options },
      dateQuestion: step.status === 'ambiguousDates' ? step.question : step.dateQuestion,
    });
  }

  const { mutate, isPending, error } = useMutation({
    mutationFn: (task: () => Promise<void>) => task(),
    onError: () => setStep(null),
    gcTime: 0,
  });

  return {
    step,
    isReading: isPending,
    errorMessage: error && (error instanceof RuleError ? error.message : READ_FAILURE_MESSAGE),
    pickFile: () => {
      // The system's picker rejects a second call while it is open.
      if (!isPending) mutate(readPickedFile);
    },
    applyOptions: (options) => mutate(() => parseAgain(options)),
  };
}

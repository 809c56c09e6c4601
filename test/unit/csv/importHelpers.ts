import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseImportFile } from '@/domain';
import { importBooks } from '@/domain/commands/importCommands';
import { createImportDraft } from '@/domain/csv/importDraft';
import { planImport } from '@/domain/csv/planImport';
import { listBooks } from '@/domain/library/queries';

import { hanaShelf } from '../../fixtures/family';

export function readFixture(name: string): string {
  return readFileSync(path.join(__dirname, '../../fixtures/csv', name), 'utf8');
}

export function parseText(text: string, options = {}) {
  return parseImportFile(new TextEncoder().encode(text), options);
}

export function parseFile(text: string, options = {}) {
  const result = parseText(text, options);
  if (result.status !== 'parsed') throw new Error(`parseImportFile returned ${result.status}.`);
  return result.file;
}

/** `phone` is the result of `createTestStore`. */
export function planText(phone, text: string, shelfId = hanaShelf.id) {
  const draft = createImportDraft(parseFile(text), shelfId);
  return planImport(phone.getLibrary(), draft, phone.clock.now);
}

export function importText(phone, text: string, shelfId = hanaShelf.id) {
  const draft = createImportDraft(parseFile(text), shelfId);
  return phone.store.executeCommand(importBooks, { draft, excludedItemIds: new Set() });
}

export function findBook(phone, title: string) {
  return listBooks(phone.getLibrary(), hanaShelf.id).find((book) => book.title === title);
}

import { ContentError, describeIssues, loadContent, type LoadedContent } from '@back-and-neck/content';
import { OperatorError } from '../operator-error';

export function loadFolder(folder: string): LoadedContent {
  try {
    return loadContent(folder);
  } catch (error) {
    if (!(error instanceof ContentError)) throw error;
    throw new OperatorError(`The content in ${folder} was rejected:\n${error.message}`);
  }
}

export function warningLines({ warnings }: LoadedContent): string[] {
  return warnings.length > 0 ? ['Warnings:', describeIssues(warnings)] : [];
}

export { digestOf } from './digest';
export { readExerciseFiles, type ExerciseFile } from './exercise-files';
export { ContentError, describeIssues } from './issues';
export { loadContent, type LoadedContent } from './load';
export type { MediaFile } from './media';
export { writeReviewRecord } from './review';
export { folderStamp } from './stamp';
export { renderReviewSheet } from './review-sheet/sheet';
export { readYamlFile } from './yaml-file';

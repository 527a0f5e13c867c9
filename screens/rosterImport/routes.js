import { RosterEditorScreen } from './editor/RosterEditorScreen';
import { RosterReviewScreen } from './review/RosterReviewScreen';
import { RosterDetailScreen } from './saved/RosterDetailScreen';
import { RosterListScreen } from './saved/RosterListScreen';
import { RosterImportScreen } from './upload/RosterImportScreen';

export const ROSTER_IMPORT_ROUTES = {
  RosterImport: RosterImportScreen,
  RosterEditor: RosterEditorScreen,
  RosterReview: RosterReviewScreen,
  RosterList: RosterListScreen,
  RosterDetail: RosterDetailScreen,
};
